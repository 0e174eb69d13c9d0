import {mayCountCashOf} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Figures, Footer, RowGroup, SectionTitle} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useName, useRole, useWorkspace} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {RefundRow} from '../sales/corrections/RefundRow';
import {PaymentRow} from '../sales/money/PaymentRow';
import {ListPage} from '../shared/ListPage';
import {ScreenHeader} from '../shared/ScreenHeader';
import {HandInRow} from './HandInRow';
import {ShortageNotice} from './ShortageNotice';
import {useBagRecords, type BagRecord} from './useBagRecords';
import {useBag} from './useBags';

function rowOf(record: BagRecord): ReactElement {
  if ('holderId' in record) return <HandInRow handIn={record} />;
  return 'covers' in record ? <PaymentRow payment={record} /> : <RefundRow refund={record} />;
}

/** The cash that one person holds, and the payments behind it. */
export function CashBagScreen({holderId}: {holderId: string}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {money} = useFormat();
  const bag = useBag(holderId);
  const {records, paging} = useBagRecords(bag);
  const tone = bag.heldCents < 0 ? 'warning' : 'good';
  const mayCount = mayCountCashOf(holderId, {id: useWorkspace().userId, role: useRole()});

  return (
    <ListPage
      header={<ScreenHeader title={t('cash.cash')} subtitle={useName('members', holderId)} />}
      above={
        <>
          <Figures figures={[{label: t('cash.toHandIn'), value: money(bag.heldCents), tone}]} />
          <ShortageNotice bag={bag} />
          {records.length > 0 && <SectionTitle title={t('cash.behindIt')} />}
        </>
      }
      data={records}
      paging={paging}
      renderItem={record => <RowGroup>{rowOf(record)}</RowGroup>}
      empty={{icon: 'cash-check', title: t('cash.noHandIns'), text: t('cash.noHandInsText')}}
      footer={
        mayCount && (
          <Footer>
            <Button
              label={t('cash.count')}
              onPress={() => go.to('CashHandInForm', {initial: {holderId}})}
            />
          </Footer>
        )
      }
    />
  );
}
