import type {EmptiesCount} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Button, Card, Footer, KeyValue, ListRow, Page, RowGroup} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import {SignedQty} from '../shared/goods/SignedQty';
import {PostedHead} from '../shared/PostedHead';
import {ScreenHeader} from '../shared/ScreenHeader';
import {useTypeName} from '../shared/useTypeName';
import {WithRecord} from '../shared/WithRecord';

function EmptiesCountPage({count}: {count: EmptiesCount}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const nameOf = useTypeName();
  const warehouse = useName('warehouses', count.warehouseId);
  const supplier = useName('suppliers', count.supplierId);
  return (
    <Page
      header={<ScreenHeader title={t(count.supplierId ? 'empties.statement' : 'empties.count')} />}
      footer={
        <Footer>
          <Button label={t('kit.done')} onPress={go.back} />
        </Footer>
      }>
      <PostedHead document={count} place={warehouse || supplier} />
      <RowGroup>
        {count.lines.map(({typeId, qty, qtyBooked}) => (
          <ListRow
            key={typeId}
            title={nameOf(typeId)}
            detail={t('empties.foundAndBooked', {qty, qtyBooked})}
            trailing={
              qty === qtyBooked ? (
                <Badge tone="good" label={t('empties.matches')} />
              ) : (
                <SignedQty qty={qty - qtyBooked} />
              )
            }
          />
        ))}
      </RowGroup>
      <Card>
        <KeyValue label={t('empties.enteredBy')} value={useName('members', count.createdBy)} />
        {!!count.note && <KeyValue label={t('empties.note')} value={count.note} />}
      </Card>
    </Page>
  );
}

export function EmptiesCountScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="emptiesCounts" id={id}>
      {count => <EmptiesCountPage count={count} />}
    </WithRecord>
  );
}
