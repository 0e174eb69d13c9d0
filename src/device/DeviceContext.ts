import {requiredContext} from '../features/requiredContext';
import type {Device} from './Device';

export const [DeviceContext, useDevice] = requiredContext<Device>('Device');
