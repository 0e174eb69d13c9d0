import {productIdsOf} from '@draybook/domain';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import type {Count} from '../../../features/count';
import {useDraftValue, type Draft} from '../../../hooks/useDraft';
import type {ExpectedLine} from './ExpectedLine';

/** The expected lines, then whatever else was counted. Only a new product makes a new list. */
export function useCountLines(
  draft: Pick<Draft<Count>, 'select'>,
  expected: readonly ExpectedLine[],
): ExpectedLine[] {
  const extrasOn = useMemo(() => {
    const listed = new Set(productIdsOf(expected));
    return weakMapMemoize((page: object) => Object.keys(page).filter(id => !listed.has(id)));
  }, [expected]);
  const extraIds = useDraftValue(draft, ({pages}) => pages.flatMap(page => extrasOn(page)).join());

  return useMemo(() => {
    const extras = extraIds.split(',').filter(Boolean);
    return [...expected, ...extras.map(productId => ({productId, qtyExpected: 0}))];
  }, [expected, extraIds]);
}
