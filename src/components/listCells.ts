export type ListCell<Item> =
  | {kind: 'section'; key: string; title: string}
  | {kind: 'item'; key: string; item: Item; index: number};

/** Puts a title before each run of items that share a section. */
export function withSectionTitles<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  sectionOf?: (item: Item) => string,
): ListCell<Item>[] {
  const cells: ListCell<Item>[] = [];
  let lastTitle: string | undefined;

  items.forEach((item, index) => {
    const key = keyOf(item);
    const title = sectionOf?.(item);
    if (title && title !== lastTitle) cells.push({kind: 'section', key: `above ${key}`, title});
    cells.push({kind: 'item', key, item, index});
    lastTitle = title;
  });

  return cells;
}
