import {limits, nameKey, type CellFault, type PackagingType, type Tally} from '@draybook/domain';
import {entriesOf, type ListEntry} from '../cells/plainCells';
import type {Cell} from '../files/sheet';
import {NamedRows} from '../NamedRows';

/** "12", or "12 crates". */
const FIGURE_FIRST = /^(-?\d+)(?:[.,]00?)?(?: ?[x×])?(?: (.+))?$/;

const ANY_PACKAGING = /packaging|empties|envases|retornables/i;

function singularsOf(name: string): string[] {
  return nameKey(name)
    .split(' ')
    .map(word => word.replace(/e?s?$/, ''))
    .filter(word => word.length > 2);
}

/**
 * Reads cells such as "Crate: 12; Keg: 2". A figure alone counts the type that its column is named
 * after, or the company's only one in a column such as "Empties".
 */
export function packagingReader(
  known: Record<string, PackagingType>,
  column = '',
): (cell: Cell) => Tally | CellFault {
  const types = new NamedRows(known, nameKey);
  const all = Object.values(known);
  const words = singularsOf(column);
  const named = all.filter(type => singularsOf(type.name).some(word => words.includes(word)));
  const usual = [named, ANY_PACKAGING.test(column) ? all : []].find(each => each.length === 1)?.[0];

  function typeNamed(name: string): PackagingType | undefined {
    if (!name) return usual;
    return (
      types.find(name) ??
      types.find(name.replace(/s$/i, '')) ??
      types.find(name.replace(/es$/i, ''))
    );
  }

  function withFigure(entry: ListEntry): ListEntry {
    const [, qty, text = ''] = FIGURE_FIRST.exec(entry.text) ?? [];
    return entry.qty === undefined && qty ? {text, qty: Number(qty)} : entry;
  }

  /** A comma parts two entries, unless it is in a type's name, as in "Crate, 24 bottles: 3". */
  function entriesIn(cell: Cell): ListEntry[] {
    return String(cell)
      .split(';')
      .flatMap(part => {
        const [, text = '', qty] = /^(.+): ?(-?\d+)$/.exec(part.trim()) ?? [];
        return types.find(text) ? {text, qty: Number(qty)} : entriesOf(part).map(withFigure);
      });
  }

  return cell => {
    const held: Tally = {};
    for (const {text, qty} of entriesIn(cell)) {
      if (qty === undefined || Math.abs(qty) > limits.qty) return {reason: 'notPackaging'};
      const type = typeNamed(text);
      if (type) held[type.id] = (held[type.id] ?? 0) + qty;
      else if (qty !== 0)
        return {reason: text || all.length === 0 ? 'unknownPackaging' : 'notPackaging'};
    }
    return held;
  };
}
