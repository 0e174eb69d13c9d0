import {hasCost, type CostedLine} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components';

export function UncostedNote({lines}: {lines: readonly CostedLine[]}): ReactElement | null {
  const {t} = useTranslation();
  const count = lines.filter(line => line.qty > 0 && !hasCost(line)).length;
  if (count === 0) return null;
  return (
    <Text variant="detail" tone="warning">
      {t('buying.withoutCost', {count})}
    </Text>
  );
}
