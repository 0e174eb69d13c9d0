import {dayOf, leftOverOf, type Payment} from '@draybook/domain';
import type {Desk} from './Desk';
import {joined, table, type Block, type Paper} from './Paper';
import {nameIn, storeParty} from './parts';

function coversOf(payment: Payment, {words, money, day, scope}: Desk): Block[] {
  const uses = payment.covers.map(({table: kind, number, signedAt, cents}) => ({
    what: joined([words.documents[kind ?? 'orders'], number], ' '),
    when: day(dayOf(signedAt, scope.timeZone)),
    cents,
  }));
  const restCents = leftOverOf(payment);
  if (restCents > 0) uses.push({what: words.onAccount, when: '', cents: restCents});
  return table(uses, [
    [words.covers, 'words', use => use.what],
    [words.date, 'label', use => use.when],
    [words.amount, 'figure', use => money(use.cents)],
  ]);
}

export async function paymentReceipt(payment: Payment, desk: Desk): Promise<Paper> {
  const {read, words, money, time} = desk;
  return {
    title: words.paymentReceipt,
    reference: payment.number ?? '',
    warning: payment.voidedAt && joined([words.void, payment.voidReason], ': '),
    party: {...(await storeParty(desk, payment.customerId)), label: words.receivedFrom},
    facts: [
      [words.date, time(payment.createdAt)],
      [words.method, words.methods[payment.method]],
      [words.receivedBy, await nameIn(desk, 'members', payment.handledBy)],
      [words.iou, (await read.one('ious', payment.iouId))?.number],
    ],
    blocks: [
      ...(payment.voidedAt ? [] : coversOf(payment, desk)),
      {
        kind: 'totals',
        totals: [
          [payment.voidedAt ? words.void : words.amountReceived, money(payment.amountCents)],
        ],
      },
    ],
  };
}
