import {customerIdsOf, dueDayOf, type Order, type Route, type Warehouse} from '@draybook/domain';
import {useCallback, useMemo, useState} from 'react';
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

const ANY = '';

/** One filter. A second tap clears it. */
function useChipRow(kind: 'warehouse' | 'route' | 'day', options: Choice[]): ChipRow {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState(ANY);
  const toggle = useCallback(
    (value: string) => setChosen(was => (was === value ? ANY : value)),
    [],
  );
  return {
    label: t(`deliveries.by.${kind}`),
    options,
    value: options.some(({value}) => value === chosen) ? chosen : ANY,
    onChange: toggle,
  };
}

function warehouseChoices(warehouses: Warehouse[], orders: Order[]): Choice[] {
  const sources = new Set(orders.map(order => order.warehouseId));
  return warehouses
    .filter(({id, type}) => type === 'fixed' && sources.has(id))
    .map(({id, name}) => ({value: id, label: name, fits: order => order.warehouseId === id}));
}

function routeChoices(routes: Route[], orders: Order[]): Choice[] {
  const buyers = new Set(orders.map(order => order.customerId));
  return routes.flatMap((route): Choice[] => {
    const stops = new Set(customerIdsOf(route).filter(id => buyers.has(id)));
    if (stops.size === 0) return [];
    return [{value: route.id, label: route.name, fits: order => stops.has(order.customerId)}];
  });
}

/**
 * Narrows the open orders by warehouse, route and delivery day, and offers only the choices that
 * some order fits. Keep their list's identity stable.
 */
export function useDispatchFilters(orders: Order[]): Filters {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const warehouses = useByName('warehouses');
  const routes = useInUse('routes');

  const choices = useMemo(
    () => ({
      warehouse: warehouseChoices(warehouses, orders),
      route: routeChoices(routes, orders),
      day: [...new Set(orders.map(order => dueDayOf(order, today)))].sort().map((day): Choice => ({
        value: day,
        label: day === today ? t('shell.today') : `${format.shortWeekday(day)} ${format.day(day)}`,
        fits: order => dueDayOf(order, today) === day,
      })),
    }),
    [warehouses, routes, orders, today, t, format],
  );
  const byWarehouse = useChipRow('warehouse', choices.warehouse);
  const byRoute = useChipRow('route', choices.route);
  const byDay = useChipRow('day', choices.day);
  const rows = [
    byWarehouse.options.length > 1 && byWarehouse,
    byDay.options.some(({value}) => value > today) && byDay,
    byRoute.options.length > 0 && byRoute,
  ].filter(row => row !== false);
  const inForce = rows.flatMap(row => row.options.filter(({value}) => value === row.value));

  return {
    rows,
    fits: order => inForce.every(choice => choice.fits(order)),
    day: byDay.value || today,
  };
}
