import {costOf, costsOfProduct, excessOf, type PurchaseOrder} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Checkbox, Notice} from '../../components';
import {withLine} from '../../features/count';
import type {Draft} from '../../hooks/useDraft';
import {useTable} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useProductWords} from '../shared/useProductWords';
import type {ArrivalDraft, ReviewLine} from './arrivalDraft';

export function isConfirmed(line: ReviewLine): boolean {
  return line.confirmedExcess >= excessOf(line);
}

type Props = {draft: Draft<ArrivalDraft>; lines: ReviewLine[]; order: PurchaseOrder | undefined};

/** A tick for each line that goes beyond the order. With no order, one tick covers them all. */
export function ExcessNotices({draft, lines, order}: Props): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useProductWords();
  const products = useTable('products');
  const over = lines.filter(line => excessOf(line) > 0);

  function confirm(ticked: ReviewLine[], isTicked: boolean): void {
    draft.update(before =>
      ticked.reduce(
        (count, line) =>
          withLine(count, line.productId, {confirmedExcess: isTicked ? excessOf(line) : 0}),
        before,
      ),
    );
  }

  function labelOf(line: ReviewLine): string {
    const product = products[line.productId];
    const ordered = order?.lines.find(each => each.productId === line.productId);
    const cost = product && costOf(excessOf(line), ordered ?? costsOfProduct(product));
    const label = t('purchasing.acceptExtra', {units: words.units(excessOf(line), product?.unit)});
    return cost ? `${label} (${format.money(cost)})` : label;
  }

  if (over.length === 0) return null;
  if (!order) {
    const units = words.total(
      over.map(line => ({...line, qty: excessOf(line)})),
      products,
    );
    return (
      <Notice
        tone="warning"
        title={t('purchasing.notOrdered')}
        detail={t('purchasing.notOrderedText')}>
        <Checkbox
          tone="warning"
          label={t('purchasing.acceptWithoutOrder', {units})}
          value={over.every(isConfirmed)}
          onChange={isTicked => confirm(over, isTicked)}
        />
      </Notice>
    );
  }
  return (
    <>
      {over.map(line => (
        <Notice
          key={line.productId}
          tone="warning"
          title={t('purchasing.moreThanOrdered')}
          detail={t('problemLines.overReceipt', {
            product: products[line.productId]?.name,
            qty: line.qty,
            due: line.qtyDue,
            excess: excessOf(line),
          })}>
          <Checkbox
            tone="warning"
            label={labelOf(line)}
            value={isConfirmed(line)}
            onChange={isTicked => confirm([line], isTicked)}
          />
        </Notice>
      ))}
    </>
  );
}
