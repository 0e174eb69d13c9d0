import {costOf, goodsCostOf, hasCost, type CostedLine} from '@draybook/domain';
import type {Desk} from './Desk';
import {note, type Block, type ColumnOf} from './Paper';
import {inCases, moneyIfAny} from './parts';

/** The figures of goods that are bought. */
export function costColumns(desk: Desk): ColumnOf<CostedLine>[] {
  const {words, money, count} = desk;
  return [
    [words.cases, 'figure', line => inCases(desk, line)],
    [words.units, 'figure', line => count(line.qty)],
    [words.casePrice, 'figure', line => moneyIfAny(desk, line.caseCostCents)],
    [words.unitPrice, 'figure', line => moneyIfAny(desk, line.costCents)],
    [words.amount, 'figure', line => (hasCost(line) ? money(costOf(line.qty, line)) : '')],
  ];
}

export function costTotal({words, money}: Desk, lines: CostedLine[]): Block[] {
  if (!lines.some(hasCost)) return [];
  return [
    {kind: 'totals', totals: [[words.total, money(goodsCostOf(lines))]]},
    ...note(!lines.every(hasCost) && words.someWithoutCost),
  ];
}
