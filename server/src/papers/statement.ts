import {dayOf, debtAges, sumOf, type Customer, type Debt} from '@draybook/domain';
import {readPricedTypes} from '../reports/deposits';
import {closingDayOf} from '../reports/scope';
import type {Desk} from './Desk';
import {joined, note, table, type Block, type ColumnOf, type Paper} from './Paper';
import {moneyIfAny, packagingTable, storeParty} from './parts';
import {readStatement, type Statement, type StatementLine} from './readStatement';

type Row = {
  day: string;
  number?: string | null;
  what: string;
  reason?: string;
  debit?: number;
  credit?: number;
  balanceCents: number;
};

function documentsTable({openingCents, lines, documents}: Statement, desk: Desk): Block[] {
  const {words, money, day, scope} = desk;
  const {payments, refunds, adjustments} = documents;
  const methods = new Map(
    [...payments, ...refunds].map(each => [each.id, words.methods[each.method]]),
  );
  const reasons = new Map(adjustments.map(each => [each.id, each.reason]));
  const rows: Row[] = [
    {day: scope.from, what: words.openingBalance, balanceCents: openingCents},
    ...lines.map(line => ({
      day: dayOf(line.at, scope.timeZone),
      number: line.number,
      what: joined([words.documents[line.table ?? 'orders'], methods.get(line.documentId)]),
      reason: reasons.get(line.documentId),
      [line.kind]: line.cents,
      balanceCents: line.balanceCents,
    })),
  ];
  return table(rows, [
    [words.date, 'label', row => day(row.day)],
    [words.document, 'label', row => row.number ?? ''],
    [words.description, 'words', row => [row.what, row.reason ?? '']],
    [words.charged, 'figure', row => moneyIfAny(desk, row.debit)],
    [words.credited, 'figure', row => moneyIfAny(desk, row.credit)],
    [words.balance, 'figure', row => money(row.balanceCents)],
  ]);
}

function agesTable(debt: Debt, {words, money, day, scope}: Desk): Block[] {
  if (debtAges.every(age => debt[age] === 0)) return [];
  return table(
    [debt],
    [
      [words.asOf, 'words', () => day(closingDayOf(scope))],
      ...debtAges.map((age): ColumnOf<Debt> => [words.ages[age], 'figure', () => money(debt[age])]),
      [words.paidAhead, 'figure', () => (debt.creditCents > 0 ? money(-debt.creditCents) : '')],
    ],
    words.byAge,
  );
}

export async function statement({id}: Customer, desk: Desk): Promise<Paper> {
  const {words, money, day, scope} = desk;
  const account = await readStatement(scope, id);
  const {openingCents, lines, debt} = account;
  const packaging = packagingTable(desk, account.packaging, await readPricedTypes(scope));
  const totalOf = (kind: StatementLine['kind']): string =>
    money(sumOf(lines, line => (line.kind === kind ? line.cents : 0)));

  return {
    title: words.statement,
    reference: `${day(scope.from)} – ${day(scope.to)}`,
    party: await storeParty(desk, id),
    facts: [
      [words.issuedOn, day(scope.today)],
      [words.openingBalance, money(openingCents)],
      [words.charged, totalOf('debit')],
      [words.credited, totalOf('credit')],
      [words.closingBalance, money(debt.balanceCents)],
    ],
    blocks: [
      ...documentsTable(account, desk),
      {kind: 'totals', totals: [[words.closingBalance, money(debt.balanceCents)]]},
      ...note(debt.balanceCents < 0 && words.inCredit),
      ...agesTable(debt, desk),
      ...packaging,
      ...note(packaging.length > 0 && words.depositsOutsideBalance),
    ],
  };
}
