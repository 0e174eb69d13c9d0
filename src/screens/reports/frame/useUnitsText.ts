import type {ByUnit} from '@draybook/domain';
import {useProductWords} from '../../shared/useProductWords';

type UnitsText = <Figure extends string>(byUnit: ByUnit<NoInfer<Figure>>, figure: Figure) => string;

/** One figure of a report, as "48 bottles + 2 kegs". */
export function useUnitsText(): UnitsText {
  const words = useProductWords();
  return (byUnit, figure) =>
    byUnit
      .filter(part => part[figure] !== 0)
      .map(part => words.units(part[figure], part.unit))
      .join(' + ') || '0';
}
