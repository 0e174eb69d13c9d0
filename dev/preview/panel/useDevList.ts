import {useEffect, useState} from 'react';

type DevList<Row> = {rows: Row[]; hasFailed: boolean};

/** A list from the dev server, fetched again every so often. */
export function useDevList<Row>(
  fetchRows: (serverUrl: string) => Promise<Row[]>,
  everyMs: number,
): DevList<Row> {
  const [list, setList] = useState<DevList<Row>>({rows: [], hasFailed: false});
  useEffect(() => {
    function refresh(): void {
      fetchRows(DEV_SERVER_URL).then(
        rows => setList({rows, hasFailed: false}),
        () => setList(({rows}) => ({rows, hasFailed: true})),
      );
    }
    refresh();
    const timer = setInterval(refresh, everyMs);
    return () => clearInterval(timer);
  }, [fetchRows, everyMs]);
  return list;
}
