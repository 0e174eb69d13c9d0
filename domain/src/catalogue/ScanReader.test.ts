import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {checkDigitOf} from './barcodes/gtin';
import {qtyOfScan} from './identify';
import {LABEL_OPEN_MS, ScanReader} from './ScanReader';

const GS = '\u001d';
const [bottle, box, stoutBox] = ['9521000000018', '19521000000015', '19521000000022'];
const packs = new Map([
  [`0${bottle}`, {productId: 'lager', units: 1}],
  [box, {productId: 'lager', units: 12}],
  [stoutBox, {productId: 'stout', units: 12}],
  ['CASK-9', {productId: 'cask', units: 1}],
]);

const ssccOf = serial => `3952100000000000${serial}${checkDigitOf(`3952100000000000${serial}`)}`;
const [top, middle] = [`02${box}15300930`, `3740${GS}10L1`];
const [palletA, palletB] = [`00${ssccOf(1)}`, `00${ssccOf(2)}`];
const whole = {qty: 480, lot: 'L1', bestBefore: '2030-09-30'};

/** A reader, and the scans that stand once those that were replaced are taken back. */
function newScanner() {
  const reader = new ScanReader(() => packs, randomUUID);
  const scans = [];
  let ms = 0;
  return {
    scans,
    reader,
    after: delay => (ms += delay),
    sees: (texts, delay = 3_000) =>
      scans.push(
        ...reader.frame(
          [texts].flat().map(text => ({text, symbology: 'code-128'})),
          (ms += delay),
        ),
      ),
    types: text => scans.push(reader.typed(text, (ms += 500))),
    standing: () =>
      scans
        .reduce((kept, scan) => [...kept.filter(({id}) => !scan.replaces.includes(id)), scan], [])
        .filter(scan => scan.kind !== 'unreadable')
        .map(scan => ({...scan, qty: qtyOfScan(scan)})),
  };
}

const orders = ([a, b, c]) => [
  [a, b, c],
  [a, c, b],
  [b, a, c],
  [b, c, a],
  [c, a, b],
  [c, b, a],
];

describe.each(['sees', 'types'])('a scanner that %s', how => {
  function after(...codes) {
    const scanner = newScanner();
    for (const code of codes) scanner[how](code);
    return scanner;
  }

  test.each(orders([top, middle, palletA]))('%j, %j and %j has one pallet', (...codes) => {
    expect(after(...codes).standing()).toMatchObject([{...whole, sscc: ssccOf(1)}]);
  });

  test.each(orders([top, middle, palletA]))(
    '%j, %j and %j, and then its like, has two',
    (...codes) => {
      const alike = codes.map(code => (code === palletA ? palletB : code));

      expect(after(...codes, ...alike).standing()).toMatchObject([
        {...whole, sscc: ssccOf(1)},
        {...whole, sscc: ssccOf(2)},
      ]);
    },
  );

  test('the count, and then the date and lot, has them all', () => {
    expect(after(`02${box}3740`, '1530093010L1').standing()).toMatchObject([whole]);
  });

  test('a case, and then the lot beside it, gives the case its lot', () => {
    expect(after(box, '1530093010L1').standing()).toMatchObject([{qty: 12, lot: 'L1'}]);
  });

  test('contents with no count leaves the cases open', () => {
    expect(after(top).standing()).toMatchObject([{packs: null}]);
  });

  test('a label again waits for its SSCC', () => {
    const scanner = after(top, middle, palletA, top, middle);

    expect([scanner.standing().length, scanner.scans.at(-1).error]).toEqual([1, 'same-label']);
  });

  test('a whole label with no SSCC twice has two pallets', () => {
    expect(after(top + middle, top + middle).standing()).toMatchObject([whole, whole]);
  });

  test('an earlier pallet’s SSCC does not give it to the goods in hand', () => {
    const scanner = after(top, middle, palletA, `02${stoutBox}3710`, palletA);

    expect(scanner.scans.at(-1)).toMatchObject({productId: 'lager', sscc: ssccOf(1), replaces: []});
  });

  test('a case, and later a pallet, has both', () => {
    expect(after(box, middle, top).standing()).toMatchObject([{qty: 12}, whole]);
  });

  test('each case of a mixed pallet counts each', () => {
    const labelled = `01${box}10L1`;

    expect(after(palletA, labelled, labelled).standing()).toMatchObject([
      {qty: 12},
      {qty: 12, sscc: null},
    ]);
  });

  test('an in-house code that starts like a lot takes it as a code', () => {
    expect(after(box, '10442').scans.at(-1)).toMatchObject({kind: 'unknown', key: '10442'});
  });
});

describe('a camera', () => {
  function sweep(...frames) {
    const scanner = newScanner();
    for (const frame of frames) scanner.sees(frame, 300);
    return scanner;
  }

  test('that holds a whole label in view counts it once', () => {
    const label = [palletA, middle, top];

    expect(sweep(label, label, label).standing()).toMatchObject([whole]);
  });

  test('that sweeps up and down a label counts it once', () => {
    const down = [top, middle, palletA].flatMap(code => Array(5).fill(code));

    expect(sweep(...down, ...down).standing()).toMatchObject([whole]);
  });

  test('that goes straight on to a pallet like it counts both', () => {
    expect(sweep([top, middle, palletA], [top, middle, palletB]).standing()).toMatchObject([
      whole,
      whole,
    ]);
  });

  test.each(orders([top, middle, palletA]))(
    'that passes a case on its way to %j, %j and %j counts the pallet',
    (...codes) => {
      expect(sweep(box, ...codes, box).standing()).toMatchObject([whole]);
    },
  );

  test.each([[[[bottle, box]]], [[bottle, [bottle, box]]], [[box, bottle]]])(
    'that sees a case and its bottle as %j counts the case',
    frames => {
      expect(sweep(...frames).standing()).toMatchObject([{qty: 12}]);
    },
  );

  test('that sees two codes of one case keeps the one with the lot', () => {
    expect(sweep([box, `01${box}10L1`]).standing()).toMatchObject([{qty: 12, lot: 'L1'}]);
  });

  test('that sees two products counts both', () => {
    expect(sweep([box, stoutBox]).standing()).toHaveLength(2);
  });

  test('that sees bits of two labels puts none together', () => {
    expect(sweep([top, `02${stoutBox}`, middle]).scans).toMatchObject([{error: 'two-labels'}]);
  });

  test.each([
    [800, 1],
    [5_000, 2],
  ])('that finds the same case %i ms after a pause has counted %i', (delay, cases) => {
    const scanner = sweep(box);

    scanner.reader.cameraStopped(scanner.after(100));
    scanner.reader.cameraStarted(scanner.after(20_000));
    scanner.sees(box, delay);

    expect(scanner.standing()).toHaveLength(cases);
  });

  test('does not add a lot to a label that it left long ago', () => {
    const scanner = sweep(`02${box}3740`);

    scanner.sees('1530093010L1', LABEL_OPEN_MS + 1);

    expect(scanner.standing()).toMatchObject([{qty: 480, lot: ''}]);
  });
});

test.each([
  ['9 521000 000018', {productId: 'lager', units: 1}],
  ['1 95 21000 00001 5', {productId: 'lager', units: 12}],
  [`02 ${box} 37 40`, {productId: 'lager', packs: 40}],
  ['cask-9', {productId: 'cask'}],
  [`02${box}10L13740`, {productId: 'lager', packs: null}],
  [`02${box}374010L1`, {productId: 'lager', packs: null}],
  [`02${box}3740107`, {productId: 'lager', packs: null}],
])('%j from a keyboard is %j', (text, expected) => {
  expect(newScanner().reader.typed(text, 0)).toMatchObject(expected);
});
