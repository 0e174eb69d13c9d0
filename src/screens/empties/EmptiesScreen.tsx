import {emptiesOf} from '@draybook/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Chips, EmptyState, Footer, Page, RowGroup, SectionTitle} from '../../components';
import {useFixedWarehouses} from '../../hooks/useFixedWarehouses';
import {useGo} from '../../hooks/useGo';
import {useHistory} from '../../hooks/useHistory';
import {useByName, useTable} from '../../hooks/workspace';
import {ListHeader} from '../shared/ListHeader';
import {ListPage} from '../shared/ListPage';
import {EmptiesCountRow} from './EmptiesCountRow';
import {HeldEmpties} from './HeldEmpties';

type Props = {warehouseId: string; choice: ReactNode};

function WarehouseEmpties({warehouseId, choice}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {rows, paging} = useHistory('emptiesCounts', {where: {warehouseId}});
  return (
    <ListPage
      header={<ListHeader title={t('empties.title')} />}
      above={
        <>
          {choice}
          <SectionTitle title={t('empties.held')} />
          <HeldEmpties warehouseId={warehouseId} />
          {rows.length > 0 && <SectionTitle title={t('empties.pastCounts')} />}
        </>
      }
      data={rows}
      paging={paging}
      renderItem={count => (
        <RowGroup>
          <EmptiesCountRow count={count} />
        </RowGroup>
      )}
      empty={{
        icon: 'clipboard-list',
        title: t('empties.noCounts'),
        text: t('empties.noCountsText'),
      }}
      footer={
        <Footer>
          <Button
            icon="clipboard-list"
            label={t('empties.startCount')}
            onPress={() => go.to('EmptiesCountForm', {initial: {warehouseId}})}
          />
        </Footer>
      }
    />
  );
}

export function EmptiesScreen(): ReactElement {
  const {t} = useTranslation();
  const inUse = useFixedWarehouses();
  const emptiesBalances = useTable('emptiesBalances');
  // Late work can bring empties to a warehouse that has been archived.
  const holding = useByName('warehouses').filter(({id}) =>
    Object.values(emptiesOf({emptiesBalances}, id)).some(qty => qty > 0),
  );
  const warehouses = [...new Set([...inUse, ...holding])];
  const [chosenId, setChosenId] = useState<string>();
  const warehouse = warehouses.find(({id}) => id === chosenId) ?? warehouses[0];

  if (!warehouse) {
    return (
      <Page header={<ListHeader title={t('empties.title')} />}>
        <EmptyState
          icon="warehouse"
          title={t('empties.noWarehouse')}
          text={t('stock.managerAddsWarehouses')}
        />
      </Page>
    );
  }
  const choice = warehouses.length > 1 && (
    <Chips
      label={t('stock.warehouse')}
      options={warehouses.map(({id, name}) => ({value: id, label: name}))}
      value={warehouse.id}
      onChange={setChosenId}
    />
  );
  return <WarehouseEmpties warehouseId={warehouse.id} choice={choice} />;
}
