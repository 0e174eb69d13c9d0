import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useTable} from '../../hooks/workspace';
import {useGoodsSummary} from '../shared/goods/useGoodsSummary';

/** Leads a keeper to a warehouse's damaged goods, while it has any. */
export function DamagedNotice({warehouseId}: {warehouseId: string}): ReactElement | null {
  const {t} = useTranslation();
  const go = useGo();
  const levels = useTable('stock')[warehouseId];
  const lines = useMemo(
    () =>
      Object.entries(levels ?? {})
        .filter(([, level]) => level.damaged > 0)
        .map(([productId, level]) => ({productId, qty: level.damaged})),
    [levels],
  );
  const goods = useGoodsSummary(lines).title;
  if (lines.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="glass-fragile"
      title={t('stock.damage.waiting', {goods})}
      detail={t('stock.damage.waitingText')}
      onPress={() => go.to('DamageNoteForm', {initial: {warehouseId, action: 'writeOff', lines}})}
    />
  );
}
