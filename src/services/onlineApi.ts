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
 * `OwnWork` is asked again once this phone's items have reached the server.
 */
export const onlineApi = createApi({
  reducerPath: 'online',
  baseQuery: throughAxios,
  tagTypes: ['OwnWork'],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});
