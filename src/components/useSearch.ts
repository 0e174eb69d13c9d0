import {useDeferredValue, useEffect, useMemo} from 'react';
import {fold} from '../utils/fold';
import {Preparation} from '../utils/Preparation';

/**
 * The items whose text holds every word of the query, whatever the case or accents.
 * Declare `textOf` outside the component, so that the texts are prepared once per list.
 */
export function useSearch<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => string,
): readonly Item[] {
  const sought = useDeferredValue(fold(query).trim());
  const folding = useMemo(
    () =>
      new Preparation<Item, string[]>(items, [], (texts, item) => texts.push(fold(textOf(item)))),
    [items, textOf],
  );
  useEffect(() => folding.start(), [folding]);

  return useMemo(() => {
    if (sought === '') return items;
    const words = sought.split(/\s+/);
    const texts = folding.result();
    return items.filter((_, index) => holdsAll(texts[index] ?? '', words));
  }, [items, folding, sought]);
}

function holdsAll(text: string, words: string[]): boolean {
  for (const word of words) if (!text.includes(word)) return false;
  return true;
}
