import type {StockCount} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Footer, KeyValue, Page} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import {PostedHead} from '../shared/PostedHead';
import {ScreenHeader} from '../shared/ScreenHeader';
import {WithRecord} from '../shared/WithRecord';
import {Differences} from './Differences';

function StockCountPage({count}: {count: StockCount}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <Page
      scroll={false}
      header={<ScreenHeader title={t('stock.counts.count')} />}
      footer={
        <Footer>
          <Button label={t('kit.done')} onPress={go.back} />
        </Footer>
      }>
      <Differences
        lines={count.lines}
        aboveFigures={
          <PostedHead document={count} place={useName('warehouses', count.warehouseId)} />
        }
        belowFigures={
          <Card>
            <KeyValue label={t('kit.reason')} value={count.reason} />
            <KeyValue
              label={t('stock.counts.countedBy')}
              value={useName('members', count.createdBy)}
            />
          </Card>
        }
      />
    </Page>
  );
}

export function StockCountScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="stockCounts" id={id}>
      {count => <StockCountPage count={count} />}
    </WithRecord>
  );
}
