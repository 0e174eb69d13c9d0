import type {Device} from '../../src/device/Device';

/** Some parts of a `Device`, and the controls that play the world around them. */
export type StandIn<Name extends keyof Device, Controls> = {
  parts: Pick<Device, Name>;
  controls: Controls;
};
