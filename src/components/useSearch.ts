import {useEffect, useMemo} from 'react';
import {Preparation} from '../utils/Preparation';
import {matcherOf, prepared, type Prepared, type Searchable} from '../utils/search';

/**
 * The items that hold every word of the query, whatever the case or accents, or its phone number
 * or barcode. Declare `textOf` outside the component, so that the texts are prepared once per list.
 */
export function useSearch<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => Searchable,
): readonly Item[] {
  const sought = query.trim();
  const preparing = useMemo(
    () =>
      new Preparation<Item, Prepared[]>(items, [], (texts, item) =>
        texts.push(prepared(textOf(item))),
      ),
    [items, textOf],
  );
  useEffect(() => preparing.start(), [preparing]);

  return useMemo(() => {
    if (sought === '') return items;
    const matches = matcherOf(sought);
    const texts = preparing.result();
    return items.filter((_, index) => matches(texts[index] as Prepared));
  }, [items, preparing, sought]);
}
