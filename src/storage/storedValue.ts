import {weakMapMemoize} from '@reduxjs/toolkit';
import {inParts} from './inParts';
import type {Page, Pages} from '../utils/pages';

/** A value on disk is a line of JSON. If it has `pages`, each follows on a line of its own. */

function hasPages(value: unknown): value is {pages: Pages<unknown>} {
  return typeof value === 'object' && value !== null && 'pages' in value;
}

const partsOfPage = weakMapMemoize((page: Page<unknown>) => inParts(`\n${JSON.stringify(page)}`));

/** Each page starts a new part, so that a change leaves the parts of the others as they were. */
export function partsOf(value: unknown): string[] {
  if (!hasPages(value)) return inParts(JSON.stringify(value));
  const head = inParts(JSON.stringify({...value, pages: []}));
  return [...head, ...value.pages.flatMap(page => partsOfPage(page))];
}

export function valueOf<Value>(text: string): Value {
  const [head, ...pages] = text.split('\n').map(line => JSON.parse(line));
  return pages.length > 0 ? {...head, pages} : head;
}
