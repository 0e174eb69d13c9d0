import {addDays, monthUpTo, type Period} from '@draybook/domain';
import {useState} from 'react';
import {useToday} from '../../../hooks/workspace';
import type {PeriodChoice} from '../../../params/reports';

export type PeriodFilter = {choice: PeriodChoice; period: Period; choose(to: PeriodChoice): void};

function periodOf(choice: PeriodChoice, today: string): Period {
  if (typeof choice !== 'string') return choice;
  const starts = {week: addDays(today, -6), today, month: monthUpTo(today).from};
  return {from: starts[choice], to: today};
}

export function usePeriod(initial: PeriodChoice = 'week'): PeriodFilter {
  const [choice, choose] = useState(initial);
  return {choice, period: periodOf(choice, useToday()), choose};
}
