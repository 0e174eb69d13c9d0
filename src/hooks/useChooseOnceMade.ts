import {useEffect, useRef} from 'react';
import {v4 as newId} from 'uuid';

/** Gives the id for a record that a choice lacks, and chooses that record once it is saved. */
export function useChooseOnceMade(
  rows: readonly {id: string}[],
  choose: (id: string) => void,
): () => string {
  const awaitedId = useRef<string | null>(null);

  useEffect(() => {
    const made = rows.find(row => row.id === awaitedId.current);
    if (!made) return;
    awaitedId.current = null;
    choose(made.id);
  }, [rows, choose]);

  return () => {
    awaitedId.current = newId();
    return awaitedId.current;
  };
}
