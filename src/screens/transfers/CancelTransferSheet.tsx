import type {Transfer} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Checkbox, ReasonSheet} from '../../components';
import {useSend} from '../../hooks/useSend';
import {useName} from '../../hooks/workspace';

type Props = {transfer: Transfer; onClose(): void};

export function CancelTransferSheet({transfer, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const send = useSend();
  const [cameBack, setCameBack] = useState(false);

  async function cancel(reason: string): Promise<void> {
    if (await send('transferCancel', {id: newId(), transferId: transfer.id, reason, cameBack}))
      onClose();
  }

  return (
    <ReasonSheet
      danger
      title={t('transfers.cancelQuestion')}
      text={t('transfers.cancelText', {name: useName('warehouses', transfer.fromId)})}
      confirmLabel={t('transfers.cancel')}
      onConfirm={cancel}
      onClose={onClose}>
      <Checkbox
        label={t('transfers.cameBack')}
        hint={t('transfers.cameBackHint')}
        value={cameBack}
        onChange={setCameBack}
      />
    </ReasonSheet>
  );
}
