import {caseSizeOf, limits, type Product} from '@draybook/domain';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, Stepper} from '../../components';

type Props = {
  product: Product;
  value: number;
  onChange(qty: number): void;
  /** The size that a line was sold or bought at. By default it is today's. */
  caseSize?: number | null;
  max?: number;
  /** Tells screen readers which of several these are. */
  subject?: string;
};

export const CasesAndLoose = memo(function CasesAndLoose({
  product,
  value,
  onChange,
  caseSize,
  max = limits.qty,
  subject,
}: Props): ReactElement {
  const {t} = useTranslation();
  const size = caseSize ?? caseSizeOf(product) ?? 1;
  // Kept apart from the total, so that typing 30 loose doesn't turn into 1 case and 6 midway.
  const [typed, setTyped] = useState({cases: 0, qty: 0});
  const cases = typed.qty === value ? typed.cases : Math.floor(value / size);
  const loose = value - cases * size;

  function change(nextCases: number, nextLoose: number): void {
    const qty = nextCases * size + nextLoose;
    setTyped({cases: nextCases, qty});
    onChange(qty);
  }

  if (size === 1) {
    return (
      <Stepper
        label={t('counting.units')}
        subject={subject}
        value={value}
        onChange={onChange}
        max={max}
      />
    );
  }
  return (
    <Row even align="flex-start">
      <Stepper
        label={t('counting.casesOf', {size})}
        subject={subject}
        value={cases}
        max={Math.floor((max - loose) / size)}
        onChange={next => change(next, loose)}
      />
      <Stepper
        label={t('counting.loose')}
        subject={subject}
        value={loose}
        max={max - cases * size}
        onChange={next => change(cases, next)}
        onBorrow={cases > 0 ? () => change(cases - 1, size - 1) : undefined}
      />
    </Row>
  );
});
