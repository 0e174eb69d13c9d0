import type {Books} from '@draybook/domain';
import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import {problemOf, type Problem} from './problems';

const throughAxios: BaseQueryFn<AxiosRequestConfig, unknown, Problem> = async (request, api) => {
  const {http} = api.extra as {http: AxiosInstance};
  try {
    const {data} = await http.request(request);
    // A hotspot's log-in page answers 200 as well, with HTML.
    return typeof data === 'object' ? {data} : {error: {code: 'unreachable'}};
  } catch (error) {
    return {error: problemOf(error)};
  }
};

/**
 * The calls that need a connection. Each area injects its endpoints. One that provides the tag
 * `OwnWork` is asked again once this phone's items have reached the server, and after a failure once
 * a sync gets through. With `readsFrom`, so it is whenever a sync shows that the table has changed.
 */
export const onlineApi = createApi({
  reducerPath: 'online',
  baseQuery: throughAxios,
  tagTypes: ['OwnWork', 'Table'],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

export function readsFrom(table: keyof Books): ['OwnWork', {type: 'Table'; id: string}] {
  return ['OwnWork', {type: 'Table', id: table}];
}
