import {carriedBy, typesStatedIn, type Receipt} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet, TextField, useField} from '../../components';
import {useCommandForm} from '../../hooks/useCommandForm';
import {ExchangeEditor} from './ExchangeEditor';

type Props = {receipt: Receipt; onClose(): void};

export function PackagingCorrectionSheet({receipt, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useCommandForm('packagingCorrection', {receiptId: receipt.id, reason: ''}, onClose);
  const packaging = useField(form.control, 'packaging');
  const handedBack = useField(form.control, 'handedBack');
  const stated = {packaging: packaging.value ?? [], handedBack: handedBack.value ?? []};
  return (
    <Sheet
      title={t('empties.correct')}
      onClose={onClose}
      footer={
        <Button
          label={t('purchasing.postCorrection')}
          disabled={typesStatedIn(stated).length === 0}
          onPress={form.save}
        />
      }>
      <ExchangeEditor
        warehouseId={receipt.warehouseId}
        carried={carriedBy(receipt.lines, receipt.packs)}
        before={receipt}
        stated={stated}
        onChange={next => {
          packaging.onChange(next.packaging);
          handedBack.onChange(next.handedBack);
        }}
      />
      <TextField label={t('kit.reason')} {...useField(form.control, 'reason')} />
    </Sheet>
  );
}
