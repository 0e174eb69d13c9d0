import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {Button, ConfirmSheet} from '../../components';
import {useSend} from '../../hooks/useSend';

export function WithdrawButton({vanLoadId}: {vanLoadId: string}): ReactElement {
  const {t} = useTranslation();
  const send = useSend();
  const [isAsking, setAsking] = useState(false);
  const draft = {key: `vanLoad/${vanLoadId}`};
  return (
    <>
      <Button
        variant="soft"
        icon="undo"
        label={t('vans.withdraw')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('vans.withdraw')}
          text={t('vans.withdrawText')}
          confirmLabel={t('vans.confirmWithdraw')}
          onConfirm={() => send('vanLoadWithdrawal', {id: newId(), vanLoadId}, {draft})}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
