import type {ImportKind} from '@draybook/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {HeaderAction} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useRole} from '../../hooks/workspace';

/** The button in a list's header, which only a manager has. */
export function useImportAction(kind: ImportKind): HeaderAction[] {
  const {t} = useTranslation();
  const go = useGo();
  const role = useRole();
  return useMemo(() => {
    if (role !== 'manager') return [];
    return [
      {
        icon: 'file-upload-outline',
        label: t(`imports.${kind}.title`),
        onPress: () => go.to('Import', {kind}),
      },
    ];
  }, [role, kind, t, go]);
}
