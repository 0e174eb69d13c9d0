import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Footer} from '../../components';
import {useGo} from '../../hooks/useGo';

type Props = {label?: string; onShare(): Promise<void>};

/** Share and Done, under a finished document. */
export function ShareFooter({label, onShare}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <Footer>
      <Button
        variant="soft"
        icon="share-variant"
        label={label ?? t('shell.share')}
        onPress={onShare}
      />
      <Button label={t('kit.done')} onPress={go.back} />
    </Footer>
  );
}
