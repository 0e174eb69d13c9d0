import {expect, test} from 'vitest';
import {getsAnything, pickListOf, shareOut} from './pickList';

const linesOf = goods => Object.entries(goods).map(([productId, qty]) => ({productId, qty}));
const early = {createdAt: '2026-03-02T08:00:00Z', lines: linesOf({lager: 24, stout: 6})};
const late = {createdAt: '2026-03-02T09:00:00Z', lines: linesOf({lager: 48})};

test('a pick list adds up each product', () => {
  expect(pickListOf([early, late])).toEqual(linesOf({lager: 72, stout: 6}));
});

test('the latest order goes short', () => {
  const shares = shareOut([late, early], linesOf({lager: 60, stout: 6}));

  expect(shares).toEqual([
    {order: early, picked: early.lines},
    {order: late, picked: linesOf({lager: 36})},
  ]);
});

test('an order that gets nothing does not leave', () => {
  const shares = shareOut([early, late], linesOf({lager: 24}));

  expect(shares.filter(getsAnything).map(share => share.order)).toEqual([early]);
});
