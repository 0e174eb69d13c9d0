import {recoveryTypeTables, type Recovery} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, KeyValue, ListRow, RowGroup, SectionTitle, Text} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useName, useRole, useWorkspace} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {DecisionPage} from '../../shared/decisions/DecisionPage';
import {useVoiding} from '../../shared/useVoiding';
import {VoidHead} from '../../shared/VoidHead';
import {WithRecord} from '../../shared/WithRecord';
import {EmptiesRow} from './EmptiesRow';
import {recoveryTones} from './recoveryLooks';
import {useEmpties} from './useEmpties';

function RecoveryPage({recovery}: {recovery: Recovery}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {id, number, customerId, kind, counts, status, vanId, warehouseId} = recovery;
  const warehouse = useName('warehouses', warehouseId);
  const van = useName('warehouses', vanId);
  const {lines, qty, depositCents} = useEmpties(recovery);
  const counted = lines.filter(line => line.qty > 0);
  const isWaiting = status === 'recorded';
  const voiding = useVoiding('recoveryVoid', recovery, {recoveryId: id});
  const {userId} = useWorkspace();
  const mayCountAgain = useRole() === 'manager' || recovery.createdBy === userId;

  function enterAgain(): void {
    go.instead('RecoveryForm', {
      initial: {customerId, kind, counts, vanId, warehouseId, replacesId: id},
    });
  }

  return (
    <DecisionPage
      kind="recoveries"
      row={recovery}
      customerId={customerId}
      title={t('returns.recovery')}
      subtitle={number ?? t('sync.waitingToSend')}
      status={<Badge tone={recoveryTones[status]} label={t(`returns.statuses.${status}`)} />}
      approveLabel={t('shell.confirm')}
      menu={[status === 'confirmed' && voiding.action]}
      nextStep={
        status === 'rejected' &&
        !recovery.replacedById &&
        mayCountAgain && {label: t('returns.countAgain'), onPress: enterAgain}
      }>
      <VoidHead
        document={recovery}
        onEnterAgain={enterAgain}
        onOpen={next => go.instead('Recovery', {id: next})}
      />
      <SectionTitle title={t(`catalogue.${recoveryTypeTables[kind]}.title`)} />
      <RowGroup>
        {counted.map(line =>
          isWaiting ? (
            <EmptiesRow
              key={line.typeId}
              kind={kind}
              line={line}
              trailing={format.number(line.qty)}
            />
          ) : (
            <ListRow key={line.typeId} title={line.name} trailing={format.number(line.qty)} />
          ),
        )}
      </RowGroup>
      <Card>
        <KeyValue label={t('returns.total')} value={t(`returns.${kind}.count`, {count: qty})} />
        {kind === 'packaging' && (
          <KeyValue label={t('returns.depositValue')} value={format.money(depositCents)} />
        )}
        {!!van && <KeyValue label={t('stock.types.van')} value={van} />}
        {!!warehouse && <KeyValue label={t('stock.warehouse')} value={warehouse} />}
      </Card>
      {isWaiting && (
        <Text variant="detail" align="center">
          {t('returns.countsOnceConfirmed')}
        </Text>
      )}
      {voiding.sheet}
    </DecisionPage>
  );
}

export function RecoveryScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="recoveries" id={id}>
      {recovery => <RecoveryPage recovery={recovery} />}
    </WithRecord>
  );
}
