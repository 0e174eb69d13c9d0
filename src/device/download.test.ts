import {downloads, files, shareSheet} from '../../tests/native/fakes/files';
import {download} from './download';

const request = {
  url: 'https://draybook.example.com/export',
  headers: {Authorization: 'Bearer token'},
  name: 'Viña 50% #1/2.zip',
  mimeType: 'application/zip',
  timeoutMs: 15_000,
};

test('a file is fetched with its headers, and the other app can open it', async () => {
  downloads.answer = {status: 200, body: 'PK'};

  await (await download(request)).share();

  expect(downloads.asked).toMatchObject([{fromUrl: request.url, headers: request.headers}]);
  expect(shareSheet.sent).toEqual([{path: '/caches/Viña 50% #1-2.zip', text: 'PK'}]);
});

test('a name that is too long for a file is cut before its extension', async () => {
  downloads.answer = {status: 200, body: '%PDF'};

  await download({...request, name: `${'ễ'.repeat(200)}.pdf`});

  expect(files.paths()).toEqual([`/caches/${'ễ'.repeat(60)}.pdf`]);
});

test('a refusal comes with its body, and is saved nowhere', async () => {
  downloads.answer = {status: 403, body: '{"code":"forbidden"}'};

  expect(await download(request)).toMatchObject({status: 403, errorBody: '{"code":"forbidden"}'});
  expect(files.paths()).toEqual([]);
});

test('a download that breaks off fails, and leaves nothing behind', async () => {
  downloads.answer = {status: 200, body: 'P', ending: 'breaksOff'};

  await expect(download(request)).rejects.toThrow();
  expect(files.paths()).toEqual([]);
});

test('a download can be stopped', async () => {
  downloads.answer = {status: 200, body: 'P', ending: 'hangs'};
  const stop = new AbortController();

  const downloading = download({...request, signal: stop.signal});
  stop.abort();

  await expect(downloading).rejects.toThrow();
});
