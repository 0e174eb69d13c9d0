import {sumOf, type Recovery} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Column, ListRow, Text} from '../../../components';
import {useName} from '../../../features/hooks';
import {useGo} from '../../../navigation/useGo';
import {space} from '../../../theme';
import {useNumberAndDay} from '../money/useNumberAndDay';
import {recoveryIcons, recoveryTones} from './recoveryLooks';

export function RecoveryRow({recovery}: {recovery: Recovery}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const numberAndDay = useNumberAndDay();
  const {id, number, customerId, createdAt, kind, counts, status} = recovery;
  return (
    <ListRow
      icon={recoveryIcons[kind]}
      tone={recoveryTones[status]}
      title={useName('customers', customerId)}
      detail={numberAndDay(number, createdAt)}
      trailing={
        <Column gap={space.xs} align="flex-end">
          <Text variant="strong">
            {t(`returns.${kind}.count`, {count: sumOf(counts, count => count.qty)})}
          </Text>
          <Badge tone={recoveryTones[status]} label={t(`returns.statuses.${status}`)} />
        </Column>
      }
      onPress={() => go.to('Recovery', {id})}
    />
  );
}
