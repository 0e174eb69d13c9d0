import type {CashHandIn} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useName} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {Amount} from '../sales/money/Amount';
import {useHandInBadge} from './useHandInBadge';

export function HandInRow({handIn}: {handIn: CashHandIn}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {id, number, holderId, amountCents, createdAt} = handIn;
  const badge = useHandInBadge(handIn);
  return (
    <ListRow
      icon="cash-check"
      tone={badge.tone}
      title={useName('members', holderId)}
      detail={
        number ? `${number} · ${format.day(format.dayOf(createdAt))}` : t('sync.waitingToSend')
      }
      trailing={<Amount cents={amountCents} {...badge} />}
      onPress={() => go.to('CashHandIn', {id})}
    />
  );
}
