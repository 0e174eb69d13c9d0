import {
  daysBetween,
  filledOf,
  isAwaited,
  standingOf,
  sumOf,
  type PurchaseOrder,
} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, ListRow, Notice, ProgressBar, Row, Text} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useName, useTable, useToday} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useProductWords, wholeCasesOf} from '../shared/useProductWords';
import {selectIsBeingCounted} from './arrivalDraft';
import {standingTones} from './standingTones';
import {truckOf} from './truck';
import {useOpenCount} from './useOpenCount';
import {useRefusedWork} from './useRefusedWork';

type Props = {
  order: PurchaseOrder;
  /** What a tap opens. At the dock that is the count, for as long as goods are awaited. */
  opens?: 'count' | 'order';
};

export function PurchaseOrderCard({order, opens}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const words = useProductWords();
  const products = useTable('products');
  const isBeingCounted = useAppSelector(state => selectIsBeingCounted(state, truckOf(order)));
  const openCount = useOpenCount();
  const needsFixing = useRefusedWork(order.id).length > 0;
  const daysLate = daysBetween(order.expectedOn, useToday());
  const standing = standingOf(order);
  const isLate = standing === 'open' && daysLate > 0;
  const tone = isLate ? 'bad' : standingTones[standing];
  const ordered = sumOf(order.lines, line => line.qtyOrdered);
  const filled = sumOf(order.lines, filledOf);
  const due =
    daysLate === 0
      ? t('purchasing.dueToday')
      : t('purchasing.dueOn', {day: format.day(order.expectedOn)});

  /** "5 of 50 cases", or "5 cases of 50 cases + 2 kegs" where a bare number would be unclear. */
  function progressText(): string {
    const wanted = order.lines.map(line => ({...line, qty: line.qtyOrdered}));
    const arrived = order.lines.map(line => ({...line, qty: filledOf(line)}));
    const cases = wholeCasesOf(wanted, products) && wholeCasesOf(arrived, products);
    return t('buying.filledOf', {
      filled: filled && (cases ? format.number(cases) : words.total(arrived, products)),
      ordered: words.total(wanted, products),
    });
  }

  function open(): void {
    if (opens === 'count' && (isAwaited(order) || isBeingCounted)) openCount(order);
    else go.to('PurchaseOrder', {id: order.id});
  }

  return (
    <Card onPress={opens && open}>
      <ListRow
        icon="truck-delivery"
        tone={tone}
        title={useName('suppliers', order.supplierId)}
        detail={`${order.number ?? t('sync.waitingToSend')} · ${due}`}
        trailing={
          <Badge
            tone={tone}
            label={
              isLate
                ? t('purchasing.daysLate', {count: daysLate})
                : t(`purchasing.standings.${standing}`)
            }
          />
        }
      />
      {needsFixing && opens && <Notice tone="bad" title={t('purchasing.workRefused')} />}
      <ProgressBar total={ordered} segments={[{value: filled, tone}]} />
      <Row justify="space-between" wrap gap={0}>
        <Text variant="detail">{progressText()}</Text>
        {isBeingCounted ? (
          <Text variant="detailStrong" tone="accent">
            {t('purchasing.countStarted')}
          </Text>
        ) : (
          <Text variant="detail">
            {t('counting.lines', {count: order.lines.filter(line => line.qtyOrdered > 0).length})}
          </Text>
        )}
      </Row>
    </Card>
  );
}
