import {caseSizeOf, depositOnLine, packagingOf, plus, worthOf, type Order} from '@draybook/domain';
import type {Desk} from './Desk';
import {joined, note, table, type Block, type Paper} from './Paper';
import {inCases, moneyIfAny, nameIn, productCell, productsOn, storeParty} from './parts';

async function goodsOf(order: Order, desk: Desk): Promise<Block[]> {
  const {words, money, count} = desk;
  const productOf = await productsOn(desk, [...order.lines, ...order.takenOff]);
  const charged = order.lines.filter(line => line.qty > 0);
  const deposit = order.depositTotalCents > 0 && money(order.depositTotalCents);
  return [
    ...table(charged, [
      [words.product, 'words', line => productCell(productOf(line))],
      [
        words.cases,
        'figure',
        line => inCases(desk, {caseSize: caseSizeOf(productOf(line)), ...line}),
      ],
      [words.units, 'figure', line => count(line.qty)],
      [words.casePrice, 'figure', line => moneyIfAny(desk, line.casePriceCents)],
      [words.unitPrice, 'figure', line => money(line.priceCents)],
      [words.deposit, 'figure', line => moneyIfAny(desk, depositOnLine(line) || null)],
      [words.amount, 'figure', line => money(worthOf(line))],
    ]),
    {
      kind: 'totals',
      totals: [
        [words.total, money(order.totalCents)],
        [words.packagingDeposit, deposit],
      ],
    },
    ...table(
      order.takenOff,
      [
        [words.product, 'words', line => productOf(line).name],
        [words.units, 'figure', line => count(line.qty)],
        [words.reason, 'label', line => words.reasons[line.reason]],
      ],
      words.notDelivered,
    ),
  ];
}

async function packagingNote({lines}: Order, {read, words, count}: Desk): Promise<Block[]> {
  const pieces = plus({}, packagingOf(lines));
  const types = await read.many('packagingTypes', Object.keys(pieces));
  const listed = joined(types.map(({id, name}) => `${count(pieces[id] ?? 0)} × ${name}`).sort());
  return note(listed && `${listed}\n${words.depositsApart}`, words.returnable);
}

async function signOffOf(
  {id, signedAt, status}: Order,
  store: string,
  desk: Desk,
): Promise<Block[]> {
  const {read, words, time} = desk;
  if (status === 'cancelled') return [];
  if (!signedAt) return [{kind: 'signatures', labels: [words.nameAndSignature, words.date]}];

  const delivery = await read.one('deliveries', id);
  // A photo that was rejected before the code was given leaves its decision behind.
  const isByPhoto = delivery?.approverId && !delivery.rejectReason;
  if (!isByPhoto) return note(words.signedByCode(store, time(signedAt)), words.signOff);
  const driver = await nameIn(desk, 'members', delivery.photoBy ?? delivery.driverId);
  const approver = await nameIn(desk, 'members', delivery.approverId);
  return note(words.signedByPhoto(store, time(signedAt), driver, approver), words.signOff);
}

export async function deliveryNote(order: Order, desk: Desk): Promise<Paper> {
  const {words, day, time} = desk;
  const party = await storeParty(desk, order.customerId);
  return {
    title: words.deliveryNote,
    reference: order.number ?? '',
    warning: order.status === 'cancelled' && joined([words.cancelled, order.cancelReason], ': '),
    party,
    facts: [
      [words.orderedOn, time(order.createdAt)],
      [words.deliverOn, order.deliverOn && day(order.deliverOn)],
      [words.soldBy, await nameIn(desk, 'members', order.createdBy)],
      [words.driver, await nameIn(desk, 'members', order.driverId)],
    ],
    blocks: [
      ...(await goodsOf(order, desk)),
      ...(await packagingNote(order, desk)),
      ...(await signOffOf(order, party.name, desk)),
    ],
  };
}
