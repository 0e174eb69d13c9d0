import {weakMapMemoize} from '@reduxjs/toolkit';

const PAGE_LENGTH = 200;

export type Page<Value> = Readonly<Record<string, Value>>;

/**
 * Values by id, in the order in which they came. However many there are, a change copies one
 * page, and only that page is saved again.
 */
export type Pages<Value> = readonly Page<Value>[];

export function inPages<Value>(values: Page<Value>): Pages<Value> {
  const entries = Object.entries(values);
  const pages: Page<Value>[] = [];
  for (let start = 0; start < entries.length; start += PAGE_LENGTH)
    pages.push(Object.fromEntries(entries.slice(start, start + PAGE_LENGTH)));
  return pages;
}

export const asOnePage = weakMapMemoize(<Value>(pages: Pages<Value>): Page<Value> =>
  Object.assign({}, ...pages),
);

export function valueIn<Value>(pages: Pages<Value>, id: string): Value | undefined {
  return pages.find(page => id in page)?.[id];
}

export function withValue<Value>(pages: Pages<Value>, id: string, value: Value): Pages<Value> {
  const last = pages.at(-1);
  const withRoom = last && Object.keys(last).length < PAGE_LENGTH ? last : undefined;
  const home = pages.find(page => id in page) ?? withRoom;
  if (!home) return [...pages, {[id]: value}];
  return pages.map(page => (page === home ? {...page, [id]: value} : page));
}

export function withoutValue<Value>(pages: Pages<Value>, id: string): Pages<Value> {
  return pages.map(page => {
    if (!(id in page)) return page;
    const {[id]: _removed, ...rest} = page;
    return rest;
  });
}
