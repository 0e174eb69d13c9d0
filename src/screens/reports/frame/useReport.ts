import type {Period, ReportAnswer, ReportName, ReportQuery} from '@draybook/domain';
import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import type {AxiosInstance} from 'axios';
import {useEffect, useMemo} from 'react';
import {useAppSelector, useIsOnline, useWorkspace} from '../../../hooks/workspace';
import {onlineApi} from '../../../services/onlineApi';
import {problemOf} from '../../../services/problems';
import {mustShareFormat} from '../../../sync/mustShareFormat';

/** Every kept report is read at start-up, and no storage entry may pass 1 MB. */
const MOST_KEPT_CHARACTERS = 100_000;
const MOST_KEPT_ROWS = 500;

/** An answer, with what it answers and when it came. */
export type Loaded<Answer> = {
  answer: Answer;
  period: Period;
  /** The query as JSON. */
  asked: string;
  loadedAt: string;
  /** Only the first rows were kept. */
  isCut: boolean;
};

export type Report<Answer> = {
  shown: Loaded<Answer> | undefined;
  /** Whatever is shown then comes from an earlier load. */
  hasFailed: boolean;
  retry(): unknown;
};

type Options = {
  /** For a screen that stays open: while in view, it loads again whenever the copy changes. */
  isLive?: boolean;
  /** For the detail behind one row: offline, another row's detail would mislead. */
  onlyAsAsked?: boolean;
};

const {useReportQuery} = onlineApi.injectEndpoints({
  endpoints: build => ({
    // `occasion` isn't sent. A new one makes the query run again.
    report: build.query<object, {name: ReportName; params: object; occasion: unknown[]}>({
      // A 1.0 server would answer too, without figures that these screens need.
      async queryFn({name, params}, {extra}, _options, ask) {
        const {http} = extra as {http: AxiosInstance};
        try {
          const [answer] = await Promise.all([
            ask({url: `/reports/${name}`, params}),
            mustShareFormat(http),
          ]);
          return answer.error ? {error: answer.error} : {data: answer.data as object};
        } catch (error) {
          return {error: problemOf(error)};
        }
      },
      providesTags: ['OwnWork'],
      structuralSharing: false,
    }),
  }),
});

function periodOf(query: Period | {day: string}): Period {
  return 'day' in query ? {from: query.day, to: query.day} : {from: query.from, to: query.to};
}

function cutToFit(loaded: Loaded<{rows?: unknown[]}>): Loaded<object> {
  const all = loaded.answer.rows ?? [];
  let rows = all.slice(0, MOST_KEPT_ROWS);
  while (JSON.stringify(rows).length > MOST_KEPT_CHARACTERS) {
    rows = rows.slice(0, Math.floor(rows.length / 2));
  }
  if (rows.length === all.length) return loaded;
  return {...loaded, answer: {...loaded.answer, rows}, isCut: true};
}

/** Loads a report, and keeps its last answer on the phone for when there is no signal. */
export function useReport<Name extends ReportName>(
  name: Name,
  query: ReportQuery<Name>,
  {isLive = false, onlyAsAsked = false}: Options = {},
): Report<ReportAnswer<Name>> {
  const {cache} = useWorkspace();
  const key = `report/${name}`;
  const asked = JSON.stringify(query);
  const kept = useAppSelector(state => state.cache[key]) as Loaded<object> | undefined;
  const isOnline = useIsOnline();
  const occasion = [isOnline, useAppSelector(state => isLive && state.copy.cursor)];
  const isResting = !useIsFocused() && isLive;
  const {
    currentData,
    startedTimeStamp = 0,
    fulfilledTimeStamp,
    isError,
    refetch,
  } = useReportQuery(isResting ? skipToken : {name, params: query, occasion});

  const fresh = useMemo((): Loaded<object> | undefined => {
    if (!currentData || !fulfilledTimeStamp) return undefined;
    const loadedAt = new Date(fulfilledTimeStamp).toISOString();
    return {
      answer: currentData,
      period: periodOf(JSON.parse(asked)),
      asked,
      loadedAt,
      isCut: false,
    };
  }, [currentData, fulfilledTimeStamp, asked]);

  useEffect(() => {
    if (fresh) cache.keep(key, cutToFit(fresh));
  }, [cache, key, fresh]);

  const hasSyncedSinceFailing = useAppSelector(
    state => isError && Date.parse(state.copy.syncedAt ?? '') > startedTimeStamp,
  );
  useEffect(() => {
    if (hasSyncedSinceFailing) void refetch();
  }, [hasSyncedSinceFailing, refetch]);

  // With a weak signal a call hangs until it times out, so the kept figures don't wait for that.
  const hasFailed = isError || (!isOnline && !fresh);
  const mayShowKept = kept?.asked === asked || (hasFailed && !onlyAsAsked);
  const shown = fresh ?? (mayShowKept ? kept : undefined);
  return {
    shown: shown as Loaded<ReportAnswer<Name>> | undefined,
    hasFailed,
    retry: refetch,
  };
}
