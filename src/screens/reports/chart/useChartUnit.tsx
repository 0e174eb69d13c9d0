import type {KnownUnit} from '@draybook/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips} from '../../../components';
import {useProductWords} from '../../shared/useProductWords';

type ChartUnit<Part> = {chosen: Part | undefined; chips: ReactNode};

/** A chart counts in one unit at a time. It has chips only where there is a choice. */
export function useChartUnit<Part extends {unit: KnownUnit; count?: number}>(
  parts: Part[],
): ChartUnit<Part> {
  const {t} = useTranslation();
  const words = useProductWords();
  const [tapped, setTapped] = useState<KnownUnit>();
  const chosen = parts.find(part => part.unit === tapped) ?? parts[0];
  return {
    chosen,
    chips: chosen && parts.length > 1 && (
      <Chips
        label={t('catalogue.unit')}
        options={parts.map(({unit, count}) => ({value: unit, label: words.unit(unit), count}))}
        value={chosen.unit}
        onChange={setTapped}
      />
    ),
  };
}
