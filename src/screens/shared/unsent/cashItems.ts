import type {Books} from '@draybook/domain';
import type {ItemWordings} from './ItemWording';

function holderOf(record: {holderId: string} | undefined, books: Books): string | undefined {
  return record && books.members[record.holderId]?.name;
}

export const cashItems: ItemWordings<'cashHandIn' | 'cashHandInVoid' | 'cashWriteOff'> = {
  cashHandIn: {
    icon: 'cash-check',
    title: 'cash.kinds.counted.title',
    subjectOf: holderOf,
    centsOf: ({amountCents}) => amountCents,
    fix: (initial, go) => go.to('CashHandInForm', {initial}),
  },
  cashHandInVoid: {
    icon: 'cancel',
    title: 'corrections.cashHandInVoid.done',
    subjectOf: ({cashHandInId}, books) => holderOf(books.cashHandIns[cashHandInId], books),
  },
  cashWriteOff: {
    icon: 'cash-remove',
    title: 'cash.kinds.writtenOff.title',
    subjectOf: holderOf,
    centsOf: ({amountCents}) => amountCents,
  },
};
