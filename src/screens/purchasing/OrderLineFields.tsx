import {
  caseSizeOf,
  DAYS_OF_USE,
  qtyNeeded,
  type OrderedLine,
  type Product,
  type Supply,
} from '@draybook/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, MoneyField, Row, Text} from '../../components';

/** What "Add what's low" went by. */
export type LowFigures = Supply & {coverDays: number};

type Props = {
  line: OrderedLine;
  product: Product;
  figures: LowFigures | undefined;
  onChange(change: Partial<OrderedLine>): void;
};

export function OrderLineFields({line, product, figures, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const caseSize = line.caseSize ?? caseSizeOf(product);
  return (
    <>
      {figures && (
        <Column gap={0}>
          <Text variant="detailStrong" tone="accent">
            {t('buying.needs', {
              qty: qtyNeeded(figures, figures.coverDays),
              count: figures.coverDays,
            })}
          </Text>
          <Text variant="detail">{t('buying.figures', {...figures, days: DAYS_OF_USE})}</Text>
        </Column>
      )}
      <Row even align="flex-start">
        {caseSize !== null && (
          <MoneyField
            label={t('buying.costPerCase')}
            value={line.caseCostCents}
            onChange={caseCostCents => onChange({caseCostCents, caseSize})}
          />
        )}
        <MoneyField
          label={t('purchasing.costEach')}
          value={line.costCents}
          onChange={costCents => onChange({costCents})}
        />
      </Row>
    </>
  );
}
