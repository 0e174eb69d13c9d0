import {
  balanceOf,
  bookedOn,
  dayOf,
  plus,
  sumOf,
  type Adjustment,
  type AdjustmentPayload,
  type Books,
  type CellFault,
  type CustomerAccount,
  type ImportField,
} from '@draybook/domain';
import {hash} from 'node:crypto';
import type {Notation} from '../cells/amounts';
import {dateOrderOf, readDay} from '../cells/days';
import type {Cell} from '../files/sheet';
import {cellsOf, isFault, type Line} from '../Line';
import type {PlanContext} from '../Plan';
import {packagingReader} from './packagingHeld';

/** Money, or one type of packaging: what the file says, what imports have posted, and the account. */
type Figures = {wanted: number | undefined; imported: number; now: number};

/** The adjustment that a row adds, and the earlier ones that it moves to its day. */
type Opening = {added?: AdjustmentPayload; redated: Adjustment[]};

/** The ids of a store's opening adjustments follow from its own, so a later import finds them. */
function openingId(customerId: string, place: number): string {
  return hash('sha256', `opening ${customerId} ${place}`).replace(
    /^(.{8})(.{4})(.{4})(.{4})(.{12}).*/,
    '$1-$2-$3-$4-$5',
  );
}

function openingsOf(books: Books, customerId: string, place = 0): Adjustment[] {
  const opening = books.adjustments[openingId(customerId, place)];
  return opening ? [opening, ...openingsOf(books, customerId, place + 1)] : [];
}

/**
 * Works out what brings a store's opening figures, and their date, to the file's.
 * Once a store has traded here, a figure may include that trade. It then gets only its first
 * opening, dated before the trade.
 */
export function openingPlanner(
  lines: Line[],
  notation: Notation,
  {books, firstTradeAt, mapping, options, actor}: PlanContext,
): (line: Line, account: CustomerAccount) => Opening {
  const today = dayOf(actor.at, actor.timeZone);
  const order = options.dateOrder ?? dateOrderOf(cellsOf(lines, 'balanceDate'));
  const readPackaging = packagingReader(books.packagingTypes, mapping.packagingHeld);

  function readPastDay(cell: Cell): string | CellFault {
    const day = cell === '' ? today : readDay(cell, order);
    return !isFault(day) && day > today ? {reason: 'futureDate'} : day;
  }

  return (line, account) => {
    const customerId = account.id;
    const earlier = openingsOf(books, customerId);
    const day = readPastDay(line.cell('balanceDate'));
    const tradedAt = firstTradeAt[customerId];
    const isBeforeTrade = !tradedAt || isFault(day) || day < dayOf(tradedAt, actor.timeZone);

    function toPost(field: ImportField, {wanted, imported, now}: Figures): number {
      if (wanted === undefined || wanted === imported) return 0;
      if (tradedAt && imported === 0 && isBeforeTrade) return wanted;
      if (wanted === now) return 0;
      if (tradedAt) line.warn(field, {reason: 'alreadyTrading'});
      return tradedAt ? 0 : wanted - imported;
    }

    const amountCents = toPost('openingBalance', {
      wanted: line.cents('optional', 'openingBalance', notation),
      imported: sumOf(earlier, opening => opening.amountCents),
      now: balanceOf(account),
    });
    const importedPieces = plus(
      {},
      earlier.flatMap(opening => opening.packaging),
    );
    const packaging = Object.entries(line.optional('packagingHeld', readPackaging) ?? {})
      .map(([typeId, wanted]) => ({
        typeId,
        qty: toPost('packagingHeld', {
          wanted,
          imported: importedPieces[typeId] ?? 0,
          now: account.packaging[typeId] ?? 0,
        }),
      }))
      .filter(({qty}) => qty !== 0);

    const hasFigures = amountCents !== 0 || packaging.length > 0;
    if (isFault(day)) {
      if (hasFigures) line.warn('balanceDate', day);
      return {redated: []};
    }
    const id = openingId(customerId, earlier.length);
    const reason = options.reason ?? 'Opening balance';
    const movable = line.cell('balanceDate') !== '' && isBeforeTrade ? earlier : [];
    return {
      added: hasFigures ? {id, customerId, amountCents, packaging, day, reason} : undefined,
      redated: movable
        .filter(opening => opening.day !== day)
        .map(opening => ({...opening, ...bookedOn(day, actor)})),
    };
  };
}
