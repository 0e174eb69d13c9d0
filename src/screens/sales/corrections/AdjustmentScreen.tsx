import type {Adjustment} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Footer, KeyValue, ListRow, Page, RowGroup, Text} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {useName, useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {PostedHead} from '../../shared/PostedHead';
import {ScreenHeader} from '../../shared/ScreenHeader';
import {WithRecord} from '../../shared/WithRecord';
import {useAccountActions} from '../useAccountActions';

function AdjustmentPage({adjustment}: {adjustment: Adjustment}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const types = useTable('packagingTypes');
  const {number, customerId, amountCents, packaging, day, reason, createdBy} = adjustment;
  const customer = useName('customers', customerId);
  const menu = useAccountActions(customerId, number);

  return (
    <Page
      header={<ScreenHeader title={t('corrections.adjustment')} subtitle={customer} menu={menu} />}
      footer={
        <Footer>
          <Button label={t('kit.done')} onPress={go.back} />
        </Footer>
      }>
      <PostedHead document={adjustment} place={customer} />
      <RowGroup>
        {amountCents !== 0 && (
          <ListRow
            icon="cash"
            title={t(amountCents > 0 ? 'corrections.owes.more' : 'corrections.owes.less')}
            trailing={format.money(Math.abs(amountCents))}
          />
        )}
        {packaging.map(({typeId, qty}) => (
          <ListRow
            key={typeId}
            icon="package-variant"
            title={types[typeId]?.name ?? ''}
            detail={t(qty > 0 ? 'corrections.holds.more' : 'corrections.holds.less')}
            trailing={format.number(Math.abs(qty))}
          />
        ))}
      </RowGroup>
      <Card>
        <KeyValue label={t('kit.reason')} value={reason} />
        <KeyValue label={t('corrections.countsFrom')} value={format.dayWithYear(day)} />
        <KeyValue label={t('corrections.postedBy')} value={useName('members', createdBy)} />
      </Card>
      <Text variant="detail" align="center">
        {t('corrections.undoAdjustment')}
      </Text>
    </Page>
  );
}

export function AdjustmentScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="adjustments" id={id}>
      {adjustment => <AdjustmentPage adjustment={adjustment} />}
    </WithRecord>
  );
}
