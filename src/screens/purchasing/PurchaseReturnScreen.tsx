import type {PurchaseReturn} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Page, RowGroup, SectionTitle} from '../../components';
import {useRecord} from '../../hooks/useRecord';
import {useShareNote} from '../../hooks/useShareNote';
import {useName, useTable} from '../../hooks/workspace';
import {TypeLines} from '../empties/TypeLines';
import {useTypeParagraph} from '../empties/useTypeParagraph';
import {PostedHead} from '../shared/PostedHead';
import {ScreenHeader} from '../shared/ScreenHeader';
import {ShareFooter} from '../shared/ShareFooter';
import {useProductWords} from '../shared/useProductWords';
import {WithRecord} from '../shared/WithRecord';
import {ReceiptRow} from './ReceiptRow';

function PurchaseReturnPage({sentBack}: {sentBack: PurchaseReturn}): ReactElement {
  const {t} = useTranslation();
  const words = useProductWords();
  const shareNote = useShareNote();
  const typesUnder = useTypeParagraph();
  const products = useTable('products');
  const supplier = useName('suppliers', sentBack.supplierId);
  const receipt = useRecord('receipts', sentBack.receiptId).row;
  const settlement = t(`purchasing.settlements.${sentBack.settlement}`);
  const lines = sentBack.lines.map(({productId, qty, caseSize, reason}) => ({
    name: products[productId]?.name ?? '',
    qty: words.cases(qty, products[productId], caseSize),
    reason: t(`purchasing.reasons.${reason}`),
  }));

  function share(): Promise<void> {
    return shareNote(t('purchasing.return'), sentBack, [
      [
        `${t('purchasing.supplier')}: ${supplier}`,
        !!receipt?.deliveryNote && `${t('purchasing.deliveryNote')}: ${receipt.deliveryNote}`,
        `${t('purchasing.settlement')}: ${settlement}`,
      ],
      lines.map(({name, qty, reason}) => `${qty} × ${name} (${reason})`),
      typesUnder(t('empties.wentBack'), sentBack.packaging),
    ]);
  }

  return (
    <Page
      header={<ScreenHeader title={t('purchasing.return')} subtitle={supplier} />}
      footer={<ShareFooter label={t('purchasing.shareNote')} onShare={share} />}>
      <PostedHead
        document={sentBack}
        place={useName('warehouses', sentBack.warehouseId)}
        badge={{label: settlement, tone: 'accent'}}
      />
      <RowGroup>
        {lines.map(({name, qty, reason}, index) => (
          <ListRow key={index} title={name} detail={reason} trailing={qty} />
        ))}
      </RowGroup>
      <TypeLines title={t('empties.wentBack')} counts={sentBack.packaging} />
      {receipt && (
        <>
          <SectionTitle title={t('purchasing.fromReceipt')} />
          <RowGroup>
            <ReceiptRow receipt={receipt} />
          </RowGroup>
        </>
      )}
    </Page>
  );
}

export function PurchaseReturnScreen({id}: {id: string}): ReactElement {
  return (
    <WithRecord table="purchaseReturns" id={id}>
      {sentBack => <PurchaseReturnPage sentBack={sentBack} />}
    </WithRecord>
  );
}
