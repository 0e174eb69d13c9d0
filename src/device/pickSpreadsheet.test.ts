import {files, picker} from '../../tests/native/fakes/files';
import {pickSpreadsheet} from './pickSpreadsheet';

function uploadOf(file) {
  const form = {append: jest.fn()};
  file.appendTo(form, 'file');
  const [, {name, uri}] = form.append.mock.lastCall;
  return {name, text: files.textAt(uri)};
}

test('a picked file can still be sent after a slow review', async () => {
  picker.offer('Prices 1/2027.csv', 'Name,Price');
  const file = await pickSpreadsheet();

  picker.minutesPass();

  expect(uploadOf(file)).toEqual({name: 'Prices 1/2027.csv', text: 'Name,Price'});
});

test('a file that can’t be kept fails at once', async () => {
  picker.offer('prices.csv', 'Name,Price');
  files.fillDisk();

  await expect(pickSpreadsheet()).rejects.toThrow('No space left');
});

test('backing out of the picker is not an error', async () => {
  expect(await pickSpreadsheet()).toBeNull();
});
