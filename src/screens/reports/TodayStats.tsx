import {addDays} from '@draybook/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, StatCard} from '../../components';
import {selectUsesVans} from '../../features/warehouses';
import {useGo} from '../../hooks/useGo';
import {useAppSelector, useToday} from '../../hooks/workspace';
import {useFormat} from '../../i18n/FormatContext';
import {useReport} from './frame/useReport';
import {useVanWords} from './vans/useVanWords';

const NO_FIGURE = '–';

type Props = {
  /** A card to stand beside the vans' card. */
  children?: ReactNode;
};

/** Two rows of cards for a manager's Home. Figures kept from an earlier day carry that day. */
export function TodayStats({children}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const format = useFormat();
  const vanWords = useVanWords();
  const usesVans = useAppSelector(selectUsesVans);
  const today = useToday();
  const {shown, hasFailed} = useReport('glance', {day: today}, {isLive: true});
  const {sales, collections, vans} = shown?.answer ?? {};
  const day = shown?.period.to ?? today;
  const when = day === today ? 'today' : 'earlier';
  const dated = {day: format.day(day)};

  /** Figures that aren't fresh give their time in place of the usual note. */
  function noteOr(usual: string | undefined): string {
    if (!hasFailed) return usual ?? t('kit.loading');
    if (!shown) return t('sync.offline');
    return t('reports.asOf', {time: format.time(shown.loadedAt)});
  }

  return (
    <>
      <Row even>
        <StatCard
          icon="chart-bar"
          label={t(`reports.${when}.sales`, dated)}
          figure={sales ? format.wholeMoney(sales.netCents) : NO_FIGURE}
          footer={{label: noteOr(sales && t('reports.sales.orders', {count: sales.orders}))}}
          onPress={() => go.to('SalesReport', {period: 'today'})}
        />
        <StatCard
          icon="cash"
          tone="good"
          label={t(`reports.${when}.collected`, dated)}
          figure={collections ? format.wholeMoney(collections.totalCents) : NO_FIGURE}
          footer={{
            label: noteOr(
              collections &&
                t('reports.collections.inCash', {amount: format.wholeMoney(collections.cashCents)}),
            ),
          }}
          onPress={() => go.to('ReceivablesReport', {period: 'today', view: 'collections'})}
        />
      </Row>
      <Row even>
        {usesVans && (
          <StatCard
            icon="truck-alert"
            tone={vans?.flaggedVans ? 'bad' : 'quiet'}
            label={t(`reports.${when}.vans`, dated)}
            figure={vans ? format.number(vans.flaggedVans) : NO_FIGURE}
            footer={{
              label: noteOr(
                vans &&
                  (vans.missing > 0 ? vanWords.missing(vans) : t('reports.vans.sinceYesterday')),
              ),
            }}
            onPress={() => go.to('VansReport', {period: {from: addDays(today, -1), to: today}})}
          />
        )}
        {children}
      </Row>
    </>
  );
}
