import axios from 'axios';
import type {Device} from '../../src/device/Device';
import type {Shared} from './share';

export function createDownload(shared: Shared[]): Device['download'] {
  return async ({url, headers, name, mimeType, timeoutMs, signal}) => {
    const {status, data} = await axios.get<ArrayBuffer>(url, {
      headers,
      signal,
      timeout: timeoutMs,
      responseType: 'arraybuffer',
      validateStatus: null,
    });
    return {
      status,
      errorBody: status === 200 ? '' : new TextDecoder().decode(data),
      async share() {
        shared.push({kind: 'download', name, mimeType, bytes: new Uint8Array(data)});
      },
    };
  };
}
