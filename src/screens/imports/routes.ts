import type {ImportParams} from '../../params/imports';
import type {ScreensOf} from '../shared/Area';
import {ImportScreen} from './ImportScreen';

export const importScreens: ScreensOf<ImportParams> = {Import: ImportScreen};
