import {caseSizeOf, limits, type Product} from '@draybook/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, Stepper} from '../../../components';

type Props = {product: Product; value: number; onChange(qty: number): void};

export function CasesAndLoose({product, value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const size = caseSizeOf(product);
  // Kept apart from the total, so that typing 30 loose doesn't turn into 1 case and 6 midway.
  const [cases, setCases] = useState(size ? Math.floor(value / size) : 0);
  if (!size)
    return (
      <Stepper label={t('counting.units')} value={value} onChange={onChange} max={limits.qty} />
    );

  const loose = value - cases * size;
  return (
    <Row even align="flex-end">
      <Stepper
        label={t('counting.casesOf', {size})}
        value={cases}
        max={Math.floor((limits.qty - loose) / size)}
        onChange={next => {
          setCases(next);
          onChange(next * size + loose);
        }}
      />
      <Stepper
        label={t('counting.loose')}
        value={loose}
        max={limits.qty - cases * size}
        onChange={next => onChange(cases * size + next)}
      />
    </Row>
  );
}
