import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useGo} from '../../hooks/useGo';

export function ImportInvitation({kind}: {kind: 'products' | 'customers'}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <Notice
      icon="file-upload-outline"
      title={t(`imports.${kind}.invite`)}
      detail={t('imports.inviteText')}
      onPress={() => go.to('Import', {kind})}
    />
  );
}
