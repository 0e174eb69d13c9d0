import type {ComponentType} from 'react';
import {requiredContext} from '../utils/requiredContext';

/** The platform's calendar. It is open for as long as it is mounted. Days are `YYYY-MM-DD`. */
export type DatePickerProps = {
  day: string;
  language: string;
  isDark: boolean;
  onPick(day: string): void;
  onCancel(): void;
};

export const [DatePickerContext, useDatePicker] =
  requiredContext<ComponentType<DatePickerProps>>('DatePicker');
