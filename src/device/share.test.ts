import {shareSheet} from '../../tests/native/fakes/files';
import {share} from './share';

test('a text is shared under its title', async () => {
  await share.text('Receipt R-7', '24 Lager');

  expect(shareSheet.sent).toEqual([{subject: 'Receipt R-7', message: '24 Lager'}]);
});

test('the other app can open a shared file, whatever its name holds', async () => {
  await share.file('Viña 50% #1/2.csv', 'text/csv', 'Rosé,9.80');

  expect(shareSheet.sent).toEqual([{path: '/caches/Viña 50% #1-2.csv', text: 'Rosé,9.80'}]);
});

test('closing the share sheet is not an error', async () => {
  shareSheet.isDismissed = true;

  await expect(share.file('Sales.csv', 'text/csv', '')).resolves.toBeUndefined();
});
