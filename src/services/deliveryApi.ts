import {type LastSeen, type ReturnLine, type Verification} from '@draybook/domain';
import type {Language} from '../i18n';
import {onlineApi} from './onlineApi';

export const {useSendCodeMutation, useVerifyCodeMutation, useLastSeenQuery} =
  onlineApi.injectEndpoints({
    endpoints: build => ({
      sendCode: build.mutation<
        {id: string},
        {id: string; language: Language; notTaken: ReturnLine[]}
      >({
        query: ({id, notTaken, ...params}) => ({
          method: 'POST',
          url: `/deliveries/${id}/code`,
          params,
          data: {notTaken},
        }),
      }),
      verifyCode: build.mutation<Verification, {id: string; code: string}>({
        query: ({id, ...data}) => ({method: 'POST', url: `/deliveries/${id}/verify`, data}),
      }),
      lastSeen: build.query<LastSeen, string>({
        query: id => ({url: `/deliveries/${id}/last-seen`}),
        providesTags: ['OwnWork'],
      }),
    }),
  });
