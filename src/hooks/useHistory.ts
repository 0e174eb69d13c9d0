import {newestFirst, type Dated, type HistoryPage, type Rows, type TableOf} from '@draybook/domain';
import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useMemo} from 'react';
import {useDebounce} from 'use-debounce';
import {useSearch} from '../components';
import {onlineApi, readsFrom} from '../services/onlineApi';
import type {Searchable} from '../utils/search';
import {useIsOnline, useTable} from './workspace';

type DatedTable = TableOf<Dated>;

export const historyPaging = {
  initialPageParam: null,
  getNextPageParam: (page: HistoryPage<unknown>): string | null => page.next,
};

const {useHistoryInfiniteQuery} = onlineApi.injectEndpoints({
  endpoints: build => ({
    history: build.infiniteQuery<
      HistoryPage<Dated>,
      {table: DatedTable; params: object},
      string | null
    >({
      infiniteQueryOptions: historyPaging,
      query: ({queryArg: {table, params}, pageParam: before}) => ({
        url: `/history/${table}`,
        params: {...params, before},
      }),
      providesTags: (_pages, _error, {table}) => readsFrom(table),
    }),
  }),
});

/** How far the server's part of a list has come. */
export type Paging = {isLoading: boolean; hasFailed: boolean; loadMore(): void; retry(): unknown};

type PagedQuery = {
  currentData?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isError: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
};

export function pagingOf(query: PagedQuery): Paging {
  return {
    // Rows that are being brought up to date stay in sight, with no spinner.
    isLoading: query.isFetchingNextPage || (query.isFetching && !query.currentData),
    hasFailed: query.isError,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage()),
    retry: () => query.refetch(),
  };
}

type HistoryOptions<Row> = {
  /** Fields that a row must equal. The server has to list them as filters for the table. */
  where?: Partial<Row>;
  /** `textOf` is what the phone searches in. Keep its identity stable. */
  search?: {query: string; textOf(row: Row): Searchable};
  /** Leaves the server out, while a list shows only open records. */
  onlyThisPhone?: boolean;
};

const noText = (): string => '';

function asParams(where: object): object {
  return Object.fromEntries(
    Object.entries(where).map(([name, value]) => [name, value === null ? 'none' : value]),
  );
}

/** A screen stays mounted while others are shown, and the next sync may be half a minute away. */
function useAskAgainOnReturn({currentData, refetch}: PagedQuery): void {
  const navigation = useNavigation();
  const mayAsk = useIsOnline() && !!currentData;
  useEffect(
    () => (mayAsk ? navigation.addListener('focus', () => void refetch()) : undefined),
    [navigation, mayAsk, refetch],
  );
}

/** Records newest first: this phone's own, then older ones from the server, page by page. */
export function useHistory<Table extends DatedTable>(
  table: Table,
  {where = {}, search, onlyThisPhone = false}: HistoryOptions<Rows[Table]> = {},
): {rows: Rows[Table][]; paging: Paging} {
  const onPhone = useTable(table) as Record<string, Rows[Table]>;
  const filters = JSON.stringify(where);
  const wanted = useMemo(() => {
    const fields = Object.entries(JSON.parse(filters)) as [keyof Rows[Table], unknown][];
    return Object.values(onPhone).filter(row =>
      fields.every(([name, value]) => row[name] === value),
    );
  }, [onPhone, filters]);
  const found = useSearch(wanted, search?.query ?? '', search?.textOf ?? noText);

  const [typed] = useDebounce(search?.query.trim() || undefined, 250);
  const server = useHistoryInfiniteQuery(
    onlyThisPhone ? skipToken : {table, params: {...asParams(where), search: typed}},
  );
  useAskAgainOnReturn(server);

  const rows = useMemo(() => {
    const older = (server.currentData?.pages ?? []).flatMap(page => page.rows) as Rows[Table][];
    return [...found, ...older.filter(row => !onPhone[row.id])].sort(newestFirst);
  }, [found, onPhone, server.currentData]);

  return {rows, paging: pagingOf(server)};
}
