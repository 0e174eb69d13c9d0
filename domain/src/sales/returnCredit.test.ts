import {expect, test} from 'vitest';
import {plus} from '../tally';
import {boughtAfter, creditedPackagingOf, creditReturn} from './returnCredit';

const terms = {priceCents: 50, packagingTypeId: null, caseSize: 24, casePackagingTypeId: 'crate'};
const sold = (...quantities) => quantities.map(qty => ({...terms, productId: 'lager', qty}));
const back = (qty, reason) => ({productId: 'lager', qty, reason});
const cratesIn = (...returns) => plus({}, returns.flatMap(creditedPackagingOf));

test('the crate of a case that is returned in parts, among loose bottles, comes back once', () => {
  const first = creditReturn([back(24, 'unsold')], boughtAfter(sold(12, 24, 12), {}));

  const second = creditReturn([back(24, 'unsold')], first.left);

  expect([cratesIn(first), cratesIn(second)]).toEqual([{crate: 1}, {}]);
});

test('the crate of a case that is returned for two reasons comes back once', () => {
  const bought = boughtAfter(sold(12, 24, 12), {});

  const returned = creditReturn([back(24, 'unsold'), back(24, 'broken')], bought);

  expect(cratesIn(returned)).toEqual({crate: 1});
});
