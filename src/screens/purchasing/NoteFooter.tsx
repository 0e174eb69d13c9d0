import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer} from '../../components';
import {useGo} from '../../hooks/useGo';

export function NoteFooter({onShare}: {onShare(): Promise<void>}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <Footer>
      <Button
        variant="soft"
        icon="share-variant"
        label={t('purchasing.shareNote')}
        onPress={onShare}
      />
      <Button label={t('kit.done')} onPress={go.back} />
    </Footer>
  );
}
