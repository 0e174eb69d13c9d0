import {mostOfLot, reconciled, withLotRefused} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components';
import {lineOf, withLine} from '../../features/count';
import {useDraftValue, type Draft} from '../../hooks/useDraft';
import {useTable} from '../../hooks/workspace';
import {asOnePage} from '../../utils/pages';
import {useProductWords} from '../shared/useProductWords';
import type {ArrivalDraft} from './arrivalDraft';
import {useDateWarning} from './useDateWarning';
import {useLotText} from './useLotText';

/** Warns of each lot that would go into stock with too little life left, and offers to refuse it. */
export function DateNotices({draft}: {draft: Draft<ArrivalDraft>}): ReactElement {
  const {t} = useTranslation();
  const words = useProductWords();
  const lotText = useLotText();
  const warningOf = useDateWarning();
  const products = useTable('products');
  const lines = useDraftValue(draft, count => asOnePage(count.pages));

  const lots = Object.entries(lines).flatMap(([productId, counted]) => {
    const line = reconciled(counted);
    return line.lots.map((lot, index) => ({productId, lot, index, qty: mostOfLot(line, lot)}));
  });

  function refuse(productId: string, index: number, qty: number): void {
    draft.update(count =>
      withLine(count, productId, {
        ...withLotRefused(lineOf(count, productId), index, qty),
        refusedReason: 'expired',
      }),
    );
  }

  return (
    <>
      {lots.map(({productId, lot, index, qty}) => {
        const warning = qty > lot.qtyRefused && warningOf(lot.bestBefore);
        return (
          warning && (
            <Notice
              key={productId + index}
              tone="warning"
              icon="calendar-alert"
              title={warning}
              detail={`${products[productId]?.name}: ${lotText(lot)}`}>
              <Button
                compact
                variant="danger"
                label={t('purchasing.refuseUnits', {
                  units: words.units(qty, products[productId]?.unit),
                })}
                onPress={() => refuse(productId, index, qty)}
              />
            </Notice>
          )
        );
      })}
    </>
  );
}
