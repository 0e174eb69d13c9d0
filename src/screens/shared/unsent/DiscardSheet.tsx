import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components';

type Props = {
  /** The item and those that go with it. */
  count: number;
  onConfirm(): Promise<void>;
  onClose(): void;
};

export function DiscardSheet({count, onConfirm, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      danger
      title={t('sync.discardQuestion')}
      text={t('sync.discardText', {count})}
      confirmLabel={t('sync.discardForGood')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
