import type {Rows, TableName} from '@draybook/domain';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {fetched} from '../features/copySlice';
import {onlineApi} from '../services/onlineApi';
import type {Problem} from '../services/problems';
import {useRow, useWorkspace} from './workspace';

export const {useRecordQuery, useLazyRecordQuery} = onlineApi.injectEndpoints({
  endpoints: build => ({
    record: build.query<Rows[TableName], {table: TableName; id: string}>({
      query: ({table, id}) => ({url: `/records/${table}/${id}`}),
      providesTags: ['OwnWork'],
    }),
  }),
});

export type Loaded<Row> = {row: Row | undefined; problem: Problem | undefined; retry(): unknown};

/** A record by id. One that this phone doesn't keep is fetched into the copy. */
export function useRecord<Table extends TableName>(
  table: Table,
  id: string | null | undefined,
): Loaded<Rows[Table]> {
  const {store} = useWorkspace();
  const row = useRow(table, id);
  const {currentData, error, refetch} = useRecordQuery(id && !row ? {table, id} : skipToken);

  useEffect(() => {
    if (currentData) store.dispatch(fetched({[table]: [currentData]}));
  }, [store, table, currentData]);

  return {row, problem: error as Problem | undefined, retry: refetch};
}
