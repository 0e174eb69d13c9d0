import type {RecoveryKind} from '@draybook/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, ListRow, Text} from '../../../components';
import {space} from '../../../theme';
import type {EmptiesLine} from './useEmpties';

type Props = {kind: RecoveryKind; line: EmptiesLine; trailing: ReactNode};

/** A count that isn't confirmed yet, beside what the customer's account says. */
export function EmptiesRow({kind, line: {name, qty, onAccount}, trailing}: Props): ReactElement {
  const {t} = useTranslation();
  if (onAccount === null) return <ListRow title={name} trailing={trailing} />;

  const beyond = kind === 'packaging' ? qty - Math.max(0, onAccount) : 0;
  const detail =
    onAccount < 0
      ? t('returns.inCredit', {count: -onAccount})
      : t(`returns.${kind}.onAccount`, {count: onAccount});
  return (
    <Column gap={space.xs}>
      <ListRow title={name} detail={detail} trailing={trailing} />
      {beyond > 0 && (
        <Text variant="detailStrong" tone="warning">
          {t('returns.moreThanHeld', {count: beyond})}
        </Text>
      )}
    </Column>
  );
}
