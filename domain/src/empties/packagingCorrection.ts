import {z} from 'zod';
import {mustFind, type Books, type Changes} from '../books';
import type {Actor} from '../documents';
import * as field from '../fields';
import {mustNotBeReversed} from '../purchasing/receiptReversal';
import {postEmpties} from './balances';
import {emptiesOfCorrection} from './moves';
import {statedPackaging, withStatedPackaging} from './receiptPackaging';

export const packagingCorrectionPayload = statedPackaging
  .extend({id: field.id, receiptId: field.id, reason: field.reason})
  .refine(({packaging, handedBack}) => packaging?.length || handedBack?.length, {
    error: 'nothingCounted',
    path: ['packaging'],
  });

/** Puts a receipt's packaging right, as of the receipt's own time. */
export function correctPackaging(
  {receiptId, reason, ...stated}: z.infer<typeof packagingCorrectionPayload>,
  books: Books,
  {at, userId}: Actor,
): Changes {
  const receipt = mustFind(books, 'receipts', receiptId);
  mustNotBeReversed(receipt);
  const before = {packaging: receipt.packaging, handedBack: receipt.handedBack};
  const corrected = {
    ...receipt,
    ...withStatedPackaging(before, stated, books),
    packagingCorrections: [...receipt.packagingCorrections, {at, userId, reason, before}],
    finishedAt: at,
  };
  return {receipts: [corrected], ...postEmpties(emptiesOfCorrection(receipt, corrected), books)};
}
