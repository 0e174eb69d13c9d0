import type {StandIn} from './StandIn';

export type DisplayControls = {readonly isKeptAwake: boolean};

export function createDisplay(): StandIn<'keepAwake', DisplayControls> {
  let holders = 0;
  return {
    parts: {
      keepAwake() {
        holders += 1;
        return () => void (holders -= 1);
      },
    },
    controls: {
      get isKeptAwake() {
        return holders > 0;
      },
    },
  };
}
