export class Section {
  constructor(
    readonly key: string,
    readonly title: string,
  ) {}
}

/** An item isn't wrapped, since FlashList renders a row again whenever it is given a new object. */
export type ListCell<Item> = Section | Item;

/** Puts a title before each run of items that share a section. */
export function withSectionTitles<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  sectionOf?: (item: Item) => string,
): readonly ListCell<Item>[] {
  if (!sectionOf) return items;
  const cells: ListCell<Item>[] = [];
  let lastTitle: string | undefined;

  for (const item of items) {
    const title = sectionOf(item);
    if (title && title !== lastTitle) cells.push(new Section(`above ${keyOf(item)}`, title));
    cells.push(item);
    lastTitle = title;
  }

  return cells;
}
