import type {CashHandIn} from '@draybook/domain';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../theme';
import {useDifference} from './useDifference';

export function useHandInBadge(handIn: CashHandIn): {label: string; tone: Tone} {
  const {t} = useTranslation();
  const differenceOf = useDifference();
  if (handIn.voidedAt) return {label: t('money.void'), tone: 'quiet'};
  if (handIn.kind === 'writtenOff') return {label: t('cash.writtenOff'), tone: 'warning'};
  return differenceOf(handIn.expectedCents - handIn.amountCents);
}
