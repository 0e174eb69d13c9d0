import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatCard} from '../../components';
import {useGo} from '../../hooks/useGo';
import {useWorkspace} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useBag} from '../cash/useBags';
import {useDifference} from '../cash/useDifference';

export function CashStat(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const {userId} = useWorkspace();
  const {heldCents, shortCents} = useBag(userId);
  const difference = useDifference()(shortCents);
  return (
    <StatCard
      hasLongFigure
      icon="cash"
      tone={difference.tone}
      label={t('cash.youHold')}
      figure={format.money(heldCents)}
      footer={{label: shortCents === 0 ? t('cash.seePayments') : difference.label}}
      onPress={() => go.to('CashBag', {holderId: userId})}
    />
  );
}
