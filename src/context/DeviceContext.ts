import type {Device} from '../device/Device';
import {requiredContext} from '../utils/requiredContext';

export const [DeviceContext, useDevice] = requiredContext<Device>('Device');
