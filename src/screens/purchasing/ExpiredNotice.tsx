import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useTable, useToday} from '../../hooks/workspace';
import type {ReviewLine} from './arrivalDraft';
import {useLotText} from './useLotText';

export function ExpiredNotice({lines}: {lines: ReviewLine[]}): ReactElement | null {
  const {t} = useTranslation();
  const today = useToday();
  const lotText = useLotText();
  const products = useTable('products');
  const expired = lines
    .filter(line => line.qty > 0)
    .flatMap(({productId, lots}) =>
      lots
        .filter(lot => lot.bestBefore && lot.bestBefore < today)
        .map(lot => `${products[productId]?.name}: ${lotText(lot)}`),
    );

  if (expired.length === 0) return null;
  return (
    <Notice
      tone="bad"
      icon="calendar-alert"
      title={t('purchasing.pastTheirDate')}
      detail={[...expired, t('purchasing.pastTheirDateText')].join('\n')}
    />
  );
}
