import {sumOf} from '@draybook/domain';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, ListRow, Row, Text, type IconName} from '../../components';
import type {WaitingItem} from '../../features/approvals';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import type {Format} from '../../i18n/format';
import {useFormat} from '../../i18n/FormatContext';

type Look = {icon: IconName; detail: string; trailing?: string};

function lookOf(item: WaitingItem, t: TFunction, format: Format): Look {
  switch (item.kind) {
    case 'customers':
      return {icon: 'store-plus', detail: t('customers.newCustomer')};
    case 'ious':
      return {
        icon: 'file-sign',
        detail: t('money.iou'),
        trailing: format.money(item.row.amountCents),
      };
    case 'recoveries':
      return {
        icon: 'recycle',
        detail: t('returns.recovery'),
        trailing: t(`returns.${item.row.kind}.count`, {
          count: sumOf(item.row.counts, count => count.qty),
        }),
      };
    case 'vanLoads':
      return {
        icon: 'van-utility',
        detail: t(`stock.moveKinds.${item.row.direction === 'load' ? 'vanLoad' : 'vanUnload'}`),
        trailing: t('counting.lines', {count: item.row.lines.length + item.row.empties.length}),
      };
    case 'deliveries':
      return {icon: 'camera', detail: t('deliveries.photoSignOff')};
  }
}

type Props = {
  item: WaitingItem;
  /** The customer's or the van's name. */
  subject: string;
  now: number;
};

export function WaitingCard({item, subject, now}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {kind, id, senderId, sentAt} = item;
  return (
    <Card
      onPress={() =>
        kind === 'vanLoads' ? go.to('VanLoad', {id}) : go.to('Approval', {kind, id})
      }>
      <ListRow title={subject} {...lookOf(item, t, format)} />
      <Divider />
      <Row justify="space-between" wrap>
        <Text variant="detail">{useName('members', senderId)}</Text>
        <Text variant="detailStrong" tone="warning">
          {format.ago(sentAt, now)}
        </Text>
      </Row>
    </Card>
  );
}
