import {differenceOf, type StockCount} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Column, Divider, ListRow, Row, Text} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

export function StockCountCard({count}: {count: StockCount}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const differing = count.lines.filter(line => differenceOf(line) !== 0).length;
  const tone = differing > 0 ? 'warning' : 'good';
  return (
    <Card onPress={() => go.to('StockCount', {id: count.id})}>
      <ListRow
        icon="clipboard-list"
        tone={tone}
        title={useName('warehouses', count.warehouseId)}
        detail={`${count.number ?? t('sync.waitingToSend')} · ${format.dateTime(count.createdAt)}`}
      />
      <Divider />
      <Row>
        <Column grow>
          <Text variant="detail" numberOfLines={2}>
            {count.reason}
          </Text>
        </Column>
        <Badge tone={tone} label={t('stock.counts.differing', {count: differing})} />
      </Row>
    </Card>
  );
}
