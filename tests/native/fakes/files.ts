import {dirname} from 'node:path';
import {NativeModules, Platform} from 'react-native';

// The native sides of the file system, the document picker and the share sheet, on one disk.

const contents = new Map();
const folders = new Set();
let offered = null;
let isFull = false;

beforeEach(() => {
  contents.clear();
  folders.clear();
  for (const folder of ['/documents', '/caches', '/inbox']) folders.add(folder);
  [offered, isFull] = [null, false];
  Object.assign(downloads, {asked: [], answer: null});
  Object.assign(shareSheet, {sent: [], isDismissed: false});
});

const pathOf = uri => decodeURIComponent(new URL(uri).pathname);

function bytesAt(path) {
  if (!contents.has(path)) throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  return contents.get(path);
}

export const files = {
  write(path, content) {
    if (isFull) throw new Error('No space left on device');
    if (!folders.has(dirname(path))) throw new Error(`ENOENT: ${dirname(path)}`);
    contents.set(path, Buffer.from(content));
  },
  textAt: uri => bytesAt(pathOf(uri)).toString(),
  paths: () => [...contents.keys()],
  fillDisk: () => (isFull = true),
};

NativeModules.ReactNativeFs = {
  getConstants: () => ({DocumentDirectoryPath: '/documents', CachesDirectoryPath: '/caches'}),
  addListener() {},
  removeListeners() {},
  exists: async path => contents.has(path),
  mkdir: async path => void folders.add(path),
  readFile: async path => bytesAt(path).toString('base64'),
  writeFile: async (path, base64) => files.write(path, Buffer.from(base64, 'base64')),
  async unlink(path) {
    if (!contents.delete(path)) throw new Error('File does not exist');
  },
};

/** `answer` is `{status, body}`, with an `ending` of 'breaksOff' or 'hangs' if it doesn't finish. */
export const downloads = {asked: [], answer: null};

const resumableListeners = new Set<(event: object) => void>();
const stops = new Map();

// As in Downloader.kt and .mm: only Android writes in place, and iOS may offer to resume.
Object.assign(NativeModules.ReactNativeFs, {
  downloadFile: options =>
    new Promise((resolve, reject) => {
      const {jobId, toFile, hasResumableCallback} = options;
      const {status: statusCode, body, ending} = downloads.answer;
      downloads.asked.push(options);
      stops.set(jobId, () => reject(new Error('Download has been aborted')));
      if (statusCode >= 300) return resolve({jobId, statusCode, body});

      if (!ending || Platform.OS === 'android') files.write(toFile, body);
      if (!ending) resolve({jobId, statusCode, bytesWritten: body.length});
      if (ending !== 'breaksOff') return;
      if (Platform.OS === 'android') reject(new Error('unexpected end of stream'));
      else if (hasResumableCallback) resumableListeners.forEach(listener => listener({jobId}));
    }),
  stopDownload: jobId => stops.get(jobId)(),
  onDownloadResumable(listener) {
    resumableListeners.add(listener);
    return {remove: () => resumableListeners.delete(listener)};
  },
});

const PICKED = '/inbox/picked';

export const picker = {
  /** With no file on offer, the user backs out. */
  offer(name, content) {
    files.write(PICKED, content);
    offered = {uri: `file://${PICKED}`, name, type: 'text/csv', size: content.length};
  },
  /** The phone deletes its own copy of a picked file. */
  minutesPass: () => contents.delete(PICKED),
};

NativeModules.RNDocumentPicker = {
  async pick() {
    if (!offered) throw Object.assign(new Error('user canceled'), {code: 'OPERATION_CANCELED'});
    return [offered];
  },
  // It resolves when it fails too, as in FileOperations.swift and .kt.
  async keepLocalCopy({files: [{uri, fileName}]}) {
    try {
      files.write(`/caches/${fileName}`, bytesAt(pathOf(uri)));
      return [{status: 'success', sourceUri: uri, localUri: `file:///caches/${fileName}`}];
    } catch (error) {
      return [{status: 'error', sourceUri: uri, copyError: error.message}];
    }
  },
};

export const shareSheet = {sent: [], isDismissed: false};

NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  async open({urls = [], url = urls[0], subject, message}) {
    if (shareSheet.isDismissed) {
      return {success: false, message: Platform.OS === 'android' ? 'CANCELED' : ''};
    }
    shareSheet.sent.push(url ? {path: pathOf(url), text: files.textAt(url)} : {subject, message});
    return {success: true, message: 'OK'};
  },
};
