import {fixedLengthOf, identifierAtStartOf, type Element} from './identifiers';
import type {BadLabel} from './label';

/** The three ways in which a GS1 label writes its elements. */

export const SEPARATOR = '\u001d';

/** As the bars hold them: `0107032069804988100329`. */
export function elementsOfString(text: string): Element[] | BadLabel {
  const elements: Element[] = [];
  for (let rest of text.split(SEPARATOR)) {
    while (rest) {
      const identifier = identifierAtStartOf(rest);
      if (!identifier) return {error: rest.length < 2 ? 'truncated' : 'unknown-ai'};
      const end = identifier.length + (fixedLengthOf(identifier) ?? rest.length);
      elements.push([identifier, rest.slice(identifier.length, end)]);
      rest = rest.slice(end);
    }
  }
  return elements;
}

/** As printed under the bars: `(01) 07032069804988 (10) 0329`. */
export function elementsOfBrackets(text: string): Element[] | BadLabel {
  const elements = text.split(/(?=\(\d{2,4}\))/).map((part): Element => {
    const close = part.indexOf(')');
    return [part.slice(1, close), part.slice(close + 1).trim()];
  });
  if (elements.some(([identifier]) => identifierAtStartOf(identifier) !== identifier)) {
    return {error: 'unknown-ai'};
  }
  // Printers group long numbers with spaces.
  return elements.map(([identifier, value]) => [
    identifier,
    fixedLengthOf(identifier) ? value.replace(/ /g, '') : value,
  ]);
}

const DIGITAL_LINK =
  /^https?:\/\/[^?#]*?\/((?:01\/(?:\d{8}|\d{12,14})|00\/\d{18})(?:\/\d{2,4}\/[^/?#]+)*)\/?(?:\?([^#]*))?(?:#.*)?$/i;

/** As a Digital Link: `https://id.gs1.org/01/09520123456788?17=180426`. Null for another address. */
export function elementsOfLink(url: string): Element[] | BadLabel | null {
  const [, path, query = ''] = DIGITAL_LINK.exec(url) ?? [];
  if (!path) return null;
  const pairs = [...path.matchAll(/(\d+)\/([^/]+)/g), ...query.matchAll(/(?:^|&)(\d+)=([^&]*)/g)];
  try {
    return pairs.map(([, identifier = '', value = '']) => [
      identifier,
      /^0[12]$/.test(identifier) ? value.padStart(14, '0') : decodeURIComponent(value),
    ]);
  } catch {
    return {error: 'malformed'};
  }
}
