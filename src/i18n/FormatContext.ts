import {requiredContext} from '../utils/requiredContext';
import type {Format} from './format';

export const [FormatContext, useFormat] = requiredContext<Format>('Format');
