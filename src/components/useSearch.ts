import {useDeferredValue, useMemo} from 'react';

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
  const isSearching = sought !== '';
  const entries = useMemo(
    () => (isSearching ? items.map(item => ({item, text: fold(textOf(item))})) : []),
    [items, textOf, isSearching],
  );

  return useMemo(() => {
    if (sought === '') return items;
    const words = sought.split(/\s+/);
    return entries
      .filter(({text}) => words.every(word => text.includes(word)))
      .map(({item}) => item);
  }, [items, entries, sought]);
}

function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
