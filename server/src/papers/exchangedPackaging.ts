import {depositAt, plus, sumOf, type Receipt} from '@draybook/domain';
import type {Desk} from './Desk';
import {table, type Block} from './Paper';
import {countIfAny, moneyIfAny} from './parts';

type Type = {id: string; name: string; depositCents?: number};

/** What came in with a receipt and what went back on the truck, at its deposits. Caps have none. */
export async function exchangedPackaging(receipt: Receipt, desk: Desk): Promise<Block[]> {
  const {read, words, money} = desk;
  const [cameIn, handedBack] = [plus({}, receipt.packaging), plus({}, receipt.handedBack)];
  const ids = Object.keys({...cameIn, ...handedBack});
  if (ids.length === 0) return [];

  const packaging = await read.many('packagingTypes', ids);
  const types: Type[] = [
    ...packaging.map(type => ({...type, depositCents: depositAt(type, receipt.createdAt)})),
    ...(await read.many('capTypes', ids)),
  ];
  const depositOn = ({id, depositCents = 0}: Type): number =>
    ((cameIn[id] ?? 0) - (handedBack[id] ?? 0)) * depositCents;
  return [
    ...table(
      types.sort((a, b) => a.name.localeCompare(b.name)),
      [
        [words.packaging, 'words', type => type.name],
        [words.cameIn, 'figure', type => countIfAny(desk, cameIn[type.id])],
        [words.handedBack, 'figure', type => countIfAny(desk, handedBack[type.id])],
        [words.depositEach, 'figure', type => moneyIfAny(desk, type.depositCents)],
        [words.deposit, 'figure', type => (type.depositCents ? money(depositOn(type)) : '')],
      ],
      words.returnable,
    ),
    {kind: 'totals', totals: [[words.packagingDeposit, money(sumOf(types, depositOn))]]},
  ];
}
