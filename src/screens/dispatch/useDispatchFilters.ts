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

/** One filter, which offers the choices that some order fits. A second tap clears it. */
function useChipRow(
  kind: 'warehouse' | 'route' | 'day',
  choices: Choice[],
  orders: Order[],
): ChipRow {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState(ANY);
  const options = useMemo(
    () => choices.filter(choice => orders.some(choice.fits)),
    [choices, orders],
  );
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

function warehouseChoice({id, name}: Warehouse): Choice {
  return {value: id, label: name, fits: order => order.warehouseId === id};
}

function routeChoice(route: Route): Choice {
  const stops = new Set(customerIdsOf(route));
  return {value: route.id, label: route.name, fits: order => stops.has(order.customerId)};
}

/** Narrows the open orders by warehouse, route and delivery day. Keep their list's identity stable. */
export function useDispatchFilters(orders: Order[]): Filters {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const warehouses = useByName('warehouses');
  const routes = useInUse('routes');

  const choices = useMemo(
    () => ({
      warehouse: warehouses.filter(({type}) => type === 'fixed').map(warehouseChoice),
      route: routes.map(routeChoice),
      day: [...new Set(orders.map(order => dueDayOf(order, today)))].sort().map((day): Choice => ({
        value: day,
        label: day === today ? t('shell.today') : `${format.shortWeekday(day)} ${format.day(day)}`,
        fits: order => dueDayOf(order, today) === day,
      })),
    }),
    [warehouses, routes, orders, today, t, format],
  );
  const byWarehouse = useChipRow('warehouse', choices.warehouse, orders);
  const byRoute = useChipRow('route', choices.route, orders);
  const byDay = useChipRow('day', choices.day, orders);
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
