import type {CorrectionParams} from '../../../params/sales';
import type {ScreensOf} from '../../shared/Area';
import {AdjustmentForm} from './AdjustmentForm';
import {AdjustmentScreen} from './AdjustmentScreen';
import {RefundForm} from './RefundForm';
import {RefundScreen} from './RefundScreen';

export const correctionScreens: ScreensOf<CorrectionParams> = {
  Refund: RefundScreen,
  RefundForm,
  Adjustment: AdjustmentScreen,
  AdjustmentForm,
};
