import type {CashBag} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useName, useWorkspace} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {Amount} from '../sales/money/Amount';
import {useDifference} from './useDifference';

export function BagRow({
  bag: {id, heldCents, shortCents, countedAt},
}: {
  bag: CashBag;
}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const name = useName('members', id);
  const difference = useDifference()(shortCents);
  return (
    <ListRow
      icon="cash-multiple"
      tone={difference.tone}
      title={id === useWorkspace().userId ? t('cash.youHold') : name}
      detail={
        countedAt
          ? t('cash.lastHandedIn', {day: format.day(format.dayOf(countedAt))})
          : t('cash.neverHandedIn')
      }
      trailing={
        shortCents === 0 ? format.money(heldCents) : <Amount cents={heldCents} {...difference} />
      }
      onPress={() => go.to('CashBag', {holderId: id})}
    />
  );
}
