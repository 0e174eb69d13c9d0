import {byProduct, type VanLoad} from '@draybook/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {blankCount} from '../../features/count';
import type {DraftOf} from '../../features/draftShapes';
import {useDraft, type Draft} from '../../hooks/useDraft';
import {useHeldProducts} from '../../hooks/useHeldProducts';
import {useTable} from '../../hooks/workspace';
import type {ExpectedLine} from '../shared/counting/ExpectedLine';

export type LoadDraft = DraftOf<'vanLoad'>;

const blankDraft = (): LoadDraft => ({...blankCount(), damaged: {}, empties: {}, rests: {}});

/** An unload lists all that the van should hold, and expects no more than that to come off. */
export function useLoadCount({id, direction, vanId, lines}: VanLoad): {
  draft: Draft<LoadDraft>;
  expected: ExpectedLine[];
} {
  const {t} = useTranslation();
  const levels = useTable('stock')[vanId];
  const onVan = useHeldProducts(levels);
  const expected = useMemo(() => {
    if (direction === 'load')
      return lines.map(({productId, qtyRequested}) => ({productId, qtyExpected: qtyRequested}));
    const requested = byProduct(lines);
    const heldIds = onVan.map(product => product.id).filter(each => levels?.[each]?.qty);
    return [...new Set([...requested.keys(), ...heldIds])].map(productId => {
      const count = levels?.[productId]?.qty ?? 0;
      const qtyExpected = Math.min(count, requested.get(productId)?.qtyRequested ?? 0);
      const note = count > qtyExpected ? t('vans.shouldHold', {count}) : undefined;
      return {productId, qtyExpected, note};
    });
  }, [direction, lines, levels, onVan, t]);
  return {draft: useDraft(`vanLoad/${id}`, blankDraft), expected};
}
