import {requiredContext} from '../features/requiredContext';
import type {Format} from './format';

export const [FormatContext, useFormat] = requiredContext<Format>('Format');
