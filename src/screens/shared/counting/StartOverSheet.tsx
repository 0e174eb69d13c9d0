import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components';

type Props = {draft: {discard(): void}; onClose(): void};

export function StartOverSheet({draft, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      danger
      title={t('counting.startOverQuestion')}
      text={t('counting.startOverText')}
      confirmLabel={t('kit.discard')}
      onConfirm={() => {
        draft.discard();
        onClose();
      }}
      onClose={onClose}
    />
  );
}
