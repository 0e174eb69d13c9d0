import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components';
import {linesCounted, type Count} from '../../../features/count';
import type {Draft} from '../../../hooks/useDraft';

type Props<Value> = {draft: Draft<Value>; onClose(): void};

export function StartOverSheet<Value extends Count>({draft, onClose}: Props<Value>): ReactElement {
  const {t} = useTranslation();

  function startOver(): void {
    draft.discard();
    // Without its draft, the count of a refused item falls back to the refused lines.
    if (linesCounted(draft.get()) > 0) draft.update(count => ({...count, pages: []}));
    onClose();
  }

  return (
    <ConfirmSheet
      danger
      title={t('counting.startOverQuestion')}
      text={t('counting.startOverText')}
      confirmLabel={t('kit.discard')}
      onConfirm={startOver}
      onClose={onClose}
    />
  );
}
