import {appErrorOf} from './ErrorLog';

test('a report holds the places in the code', () => {
  const report = appErrorOf('saving', new TypeError('No such store'));

  expect([report.name, report.frames[0]]).toEqual([
    'TypeError',
    expect.stringContaining('ErrorLog.test'),
  ]);
});

test("a report holds nothing of the error's message", () => {
  const report = appErrorOf('saving', new Error('Leave the kegs\n  at Corner Pantry'));

  expect(JSON.stringify(report)).not.toMatch(/kegs|Pantry/);
});
