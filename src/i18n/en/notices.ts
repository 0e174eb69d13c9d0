import type {Matter} from '@draybook/domain';

export const notices = {
  unseen: 'Already recorded',
  andMore: 'and {{count, number}} more',
  toSee_one: '{{count, number}} notice',
  toSee_other: '{{count, number}} notices',
  toDecide: 'To decide',
  seen: 'Seen',
  seenBy: 'Seen by {{name}}',
  markSeen: 'Mark as seen',
  markAllSeen: 'Mark all as seen',
  markedSeen: 'Notices seen',
  kinds: {
    overridden: 'Goods left despite a rule',
    refund: 'Money refunded',
    cashWrittenOff: 'Missing cash written off',
    goodsWrittenOff: 'Goods written off',
    vanSaleCancelled: 'Van sale cancelled',
    invoicedValueChanged: 'Invoiced goods changed in value',
    lossReduced: 'A late entry reduced a loss',
    oldPrice: 'Sold at an earlier, lower price',
    neverBought: 'Returned, but never bought',
    earlierRole: 'Entered before a change of role',
  } satisfies Record<Matter['kind'], string>,
  lines: {
    goodsWrittenOff: '{{product}}: {{qty, number}}',
    lossReduced: '{{product}}: {{qty, number}} fewer missing',
    oldPrice: '{{product}}: {{chargedCents}}, now {{todayCents}}',
    neverBought: '{{product}}: {{qty, number}} without credit',
  } satisfies Record<Extract<Matter, {lines: unknown}>['kind'], string>,
  roleThen: 'Role at the time: {{role}}',
};
