import {coveredOf, isPurchaseReturn, type Billable} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Checkbox, Text} from '../../../components';
import {useTable} from '../../../hooks/workspace';
import {useFormat} from '../../../i18n/FormatContext';
import {useCoveredText} from './useCoveredText';

type Props = {document: Billable; value: boolean; onChange(isTicked: boolean): void};

export function CoverTick({document, ...tick}: Props): ReactElement {
  const {t} = useTranslation();
  const {money} = useFormat();
  const {title, detail} = useCoveredText()(document);
  const {goodsCents, depositCents} = coveredOf(document, useTable('packagingTypes'));
  const goods = money(goodsCents);
  const worth = depositCents
    ? t('buying.plusDeposits', {goods, deposits: money(depositCents)})
    : goods;
  return (
    <Card tone={tick.value ? 'accent' : undefined}>
      <Checkbox label={title} hint={`${detail} · ${worth}`} {...tick} />
      {isPurchaseReturn(document) && document.settlement === 'replace' && (
        <Text variant="detail">{t('buying.tickWithReplacement')}</Text>
      )}
    </Card>
  );
}
