import {elementsOfString, SEPARATOR} from './elements';
import type {BarcodeError, Label} from './label';
import {labelOf} from './labelOf';
import {completes, type Part} from './labelParts';
import {readBarcode, withoutAimPrefix} from './readBarcode';
import type {Code, Symbology} from './symbology';

export type BadPart = {error: BarcodeError | 'run-on'};

type Keys = Pick<ReadonlyMap<string, unknown>, 'has' | 'keys'>;

const LABEL_SYMBOLOGIES: Symbology[] = ['code-128', 'data-matrix', 'typed'];
const OPENS_WITH_DATE = /^1[1357]\d{6}/;

/** A handheld may drop the separator, so that a count (37) runs on into the next element. */
const RUN_ON_COUNT = /^\d{3}.{2,}/;

function partOf({gtin, count, lacksCount, lot, bestBefore, expiry, sscc}: Label): Part {
  const part = {count, lot, sscc, bestBefore: bestBefore ?? expiry};
  return gtin ? {...part, key: gtin, role: count || lacksCount ? 'contents' : 'item'} : part;
}

function asScanned({text, symbology}: Code): Part | BadPart {
  const reading = readBarcode(text, symbology);
  if ('error' in reading) return reading;
  if ('plain' in reading) return {key: reading.plain, role: 'bare'};
  const isGtinAlone = /^\d{1,14}$/.test(withoutAimPrefix(text)) && reading.gtin;
  return isGtinAlone ? {key: reading.gtin, role: 'bare'} : partOf(reading);
}

const withoutSpaces = (text: string): string => text.replace(/ /g, '');
const folded = (text: string): string => withoutSpaces(text).toUpperCase();

/** People type a code with the spaces that it is printed with, and in either letter case. */
function asTyped(text: string, keys: Keys): Part | BadPart | undefined {
  const wanted = folded(text);
  const [key, another] = [...keys.keys()].filter(each => folded(each) === wanted);
  if (key && !another) return {key, role: 'bare'};
  const compact = withoutSpaces(text);
  return /^\d{8}/.test(compact) ? asScanned({text: compact, symbology: 'typed'}) : undefined;
}

function beforeRunOnCount(text: string, open: Part | undefined): Part | BadPart | undefined {
  const elements = elementsOfString(text);
  if (text.includes(SEPARATOR) || 'error' in elements) return undefined;
  const [identifier, value = ''] = elements.at(-1) ?? [];
  if (identifier !== '37' || !RUN_ON_COUNT.test(value)) return undefined;
  if (elements.length === 1) return open && open.role !== 'bare' ? {error: 'run-on'} : undefined;
  const label = labelOf(elements.slice(0, -1));
  return 'error' in label ? undefined : partOf(label);
}

/** Without the GS1 marker, a label's further barcode is known by its date, or by what it adds. */
function asFurtherPart(text: string, open: Part | undefined): Part | undefined {
  const label = labelOf(elementsOfString(text));
  if ('error' in label) return undefined;
  const part = partOf(label);
  const fitsOpenLabel = !!open && open.role !== 'bare' && completes(open, part);
  const couldBeGtin = /^(\d{8}|\d{12,14})$/.test(text);
  const isDated = OPENS_WITH_DATE.test(text);
  return (couldBeGtin ? isDated && fitsOpenLabel : isDated || fitsOpenLabel) ? part : undefined;
}

/** What a code says, given the keys of the catalogue and the label that is being read. */
export function readPart(code: Code, keys: Keys, open?: Part): Part | BadPart {
  const isKnown = (part: Part | BadPart): boolean => 'key' in part && keys.has(part.key ?? '');
  const isTyped = code.symbology === 'typed';
  const scanned = asScanned(code);
  const part = (isTyped && !isKnown(scanned) && asTyped(code.text.trim(), keys)) || scanned;
  const isBare = 'role' in part && part.role === 'bare';
  if ((isBare && isKnown(part)) || !LABEL_SYMBOLOGIES.includes(code.symbology)) return part;

  const text = withoutAimPrefix(isTyped ? withoutSpaces(code.text) : code.text);
  const isGtin = isBare && /^\d{14}$/.test(part.key ?? '');
  const cut = isTyped && !isGtin ? beforeRunOnCount(text, open) : undefined;
  return cut ?? (((isBare || 'error' in part) && asFurtherPart(text, open)) || part);
}
