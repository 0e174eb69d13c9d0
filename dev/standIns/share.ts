import type {Share} from '../../src/device/Device';

export type Shared =
  | {kind: 'text'; title: string; message: string}
  | {kind: 'file'; name: string; mimeType: string; content: string}
  | {kind: 'download'; name: string; mimeType: string; bytes: Uint8Array<ArrayBuffer>};

export function createShare(shared: Shared[]): Share {
  return {
    async text(title, message) {
      shared.push({kind: 'text', title, message});
    },
    async file(name, mimeType, content) {
      shared.push({kind: 'file', name, mimeType, content});
    },
  };
}
