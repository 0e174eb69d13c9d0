import {customerIdsOf, dueDayOf, type Order} from '@draybook/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useInUse} from '../../hooks/useInUse';
import {useByName, useToday} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';

type Choice = {value: string; label: string; fits(order: Order): boolean};

type ChipRow = {label: string; options: Choice[]; value: string; onChange(value: string): void};

type Filters = {
  /** Only the filters that have something to choose from. */
  rows: ChipRow[];
  fits(order: Order): boolean;
  /** The day whose orders go out together: the chosen one, or else today. */
  day: string;
};

type Kind = 'warehouse' | 'route' | 'day';

const ANY = '';

/** Narrows the open orders by warehouse, route and delivery day. */
export function useDispatchFilters(orders: Order[]): Filters {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const warehouses = useByName('warehouses');
  const routes = useInUse('routes');
  const [chosen, setChosen] = useState<Record<Kind, string>>({
    warehouse: ANY,
    route: ANY,
    day: ANY,
  });

  function rowOf(kind: Kind, choices: Choice[]): ChipRow {
    const offered = choices.filter(choice => orders.some(choice.fits));
    const any = {value: ANY, label: t(`deliveries.any.${kind}`), fits: (): boolean => true};
    return {
      label: t(`deliveries.by.${kind}`),
      options: [any, ...offered],
      value: offered.some(({value}) => value === chosen[kind]) ? chosen[kind] : ANY,
      onChange: value => setChosen({...chosen, [kind]: value}),
    };
  }

  const byWarehouse = rowOf(
    'warehouse',
    warehouses
      .filter(({type}) => type === 'fixed')
      .map(({id, name}): Choice => ({
        value: id,
        label: name,
        fits: order => order.warehouseId === id,
      })),
  );
  const byRoute = rowOf(
    'route',
    routes.map((route): Choice => {
      const stops = new Set(customerIdsOf(route));
      return {value: route.id, label: route.name, fits: order => stops.has(order.customerId)};
    }),
  );
  const byDay = rowOf(
    'day',
    [...new Set(orders.map(order => dueDayOf(order, today)))].sort().map((day): Choice => ({
      value: day,
      label: day === today ? t('shell.today') : `${format.shortWeekday(day)} ${format.day(day)}`,
      fits: order => dueDayOf(order, today) === day,
    })),
  );
  const rows = [
    byWarehouse.options.length > 2 && byWarehouse,
    byRoute.options.length > 1 && byRoute,
    byDay.options.some(({value}) => value > today) && byDay,
  ].filter(row => row !== false);
  const inForce = rows.flatMap(row => row.options.filter(({value}) => value === row.value));

  return {
    rows,
    fits: order => inForce.every(choice => choice.fits(order)),
    day: byDay.value || today,
  };
}
