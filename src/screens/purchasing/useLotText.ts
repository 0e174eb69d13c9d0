import type {Lot, ReceiptLine} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n/FormatContext';

/** "lot L2641, best before 30 Sep 2027" */
export function useLotText(): (lot: Pick<Lot, 'lot' | 'bestBefore'>) => string {
  const {t} = useTranslation();
  const format = useFormat();
  return ({lot, bestBefore}) =>
    [
      lot && t('purchasing.lotNamed', {lot}),
      bestBefore && t('purchasing.bestBeforeDay', {day: format.dayWithYear(bestBefore)}),
    ]
      .filter(Boolean)
      .join(', ');
}

type Line = Pick<ReceiptLine, 'qty' | 'qtyRefused' | 'lots'>;

/** The lots that a line took in, and those that it refused. One that isn't all of that says how much. */
export function useLotsOfLine(): Record<'received' | 'refused', (line: Line) => string[]> {
  const {t} = useTranslation();
  const lotText = useLotText();
  const share = (lot: Lot, qty: number | undefined, total: number): string =>
    qty === undefined || qty === total
      ? lotText(lot)
      : t('purchasing.qtyOfLot', {qty, lot: lotText(lot)});
  return {
    received: ({lots, qty}) =>
      lots.filter(lot => lot.qty !== 0).map(lot => share(lot, lot.qty, qty)),
    refused: ({lots, qtyRefused}) =>
      lots.filter(lot => lot.qtyRefused).map(lot => share(lot, lot.qtyRefused, qtyRefused)),
  };
}
