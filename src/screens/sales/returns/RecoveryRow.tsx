import {sumOf, type Recovery} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BadgedFigure} from '../../../components';
import {useGo} from '../../../hooks/useGo';
import {DocumentRow, type RowPlace} from '../DocumentRow';
import {useWhoAndWhy} from '../useWhoAndWhy';
import {recoveryIcons, recoveryTones} from './recoveryLooks';

export function RecoveryRow({recovery, isAtStore}: RowPlace & {recovery: Recovery}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {id, kind, counts, status} = recovery;
  return (
    <DocumentRow
      document={recovery}
      kind={t('returns.recovery')}
      isAtStore={isAtStore}
      note={useWhoAndWhy(recovery.voidedBy, recovery.voidReason)}
      icon={recoveryIcons[kind]}
      tone={recoveryTones[status]}
      trailing={
        <BadgedFigure
          figure={t(`returns.${kind}.count`, {count: sumOf(counts, count => count.qty)})}
          badge={{tone: recoveryTones[status], label: t(`returns.statuses.${status}`)}}
        />
      }
      onPress={() => go.to('Recovery', {id})}
    />
  );
}
