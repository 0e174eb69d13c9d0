import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  List,
  NoMatch,
  Page,
  SearchField,
  Text,
  useSearch,
  type IconName,
  type ListProps,
} from '../../../components';
import {useSyncNow} from '../../../hooks/useSyncNow';
import {ScreenHeader} from '../../shared/ScreenHeader';
import {KeptNotice} from './KeptNotice';
import {NotLoaded} from './NotLoaded';
import {usePeriodText} from './usePeriodText';
import type {Loaded, Report} from './useReport';
import {useShareCsv, type Table} from './useShareCsv';

/** A shorter list is taken in at a glance. */
const FEWEST_ROWS_SEARCHED = 8;

type Props<Answer extends {rows: unknown[]}> = Pick<
  ListProps<Answer['rows'][number]>,
  'renderItem' | 'keyExtractor' | 'sectionOf'
> & {
  title: string;
  report: Report<Answer>;
  /** Stays in sight while the report loads. */
  filter?: ReactNode;
  /** Stands above the rows. */
  summary?(shown: Loaded<Answer>): ReactNode;
  /** What a row is searched by. Keep its identity stable. */
  textOf?(row: Answer['rows'][number]): string;
  tableOf(answer: Answer): Table;
  empty: {icon: IconName; title: string; text: string};
  /** How the figures are counted. */
  note?: string;
};

const noRows: never[] = [];
const noText = (): string => '';

/** A whole report, with its loading, empty, no-match and offline states and its CSV. */
export function ReportPage<Answer extends {rows: unknown[]}>({
  title,
  report,
  filter,
  summary,
  textOf,
  tableOf,
  empty,
  note,
  ...list
}: Props<Answer>): ReactElement {
  const {t} = useTranslation();
  const periodText = usePeriodText();
  const refresh = useSyncNow();
  const [query, setQuery] = useState('');
  const {shown} = report;
  const all = shown?.answer.rows ?? noRows;
  const isSearchable = !!textOf && all.length >= FEWEST_ROWS_SEARCHED;
  const rows = useSearch(all, isSearchable ? query : '', textOf ?? noText);
  const actions = useShareCsv(title, shown, answer => tableOf({...answer, rows}));
  // The search leaves the totals alone, so a keystroke doesn't draw their chart again.
  const summaryCard = useMemo(
    () => shown && all.length > 0 && summary?.(shown),
    [shown, all, summary],
  );

  function nothing(): ReactElement {
    if (!shown) return <NotLoaded report={report} />;
    return all.length > 0 ? <NoMatch /> : <EmptyState {...empty} />;
  }

  return (
    <Page
      scroll={false}
      header={
        <ScreenHeader
          title={title}
          subtitle={shown && periodText(shown.period)}
          actions={actions}
        />
      }>
      <List
        {...list}
        {...refresh}
        data={rows}
        header={
          <>
            {filter}
            <KeptNotice report={report} />
            {summaryCard}
            {isSearchable && (
              <SearchField
                value={query}
                onChange={setQuery}
                placeholder={t('shell.searchByName')}
              />
            )}
          </>
        }
        footer={
          !!note &&
          rows.length > 0 && (
            <Text variant="detail" align="center">
              {note}
            </Text>
          )
        }
        empty={nothing()}
      />
    </Page>
  );
}
