import {
  downloadFile,
  exists,
  stopDownload,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import type {Download, Downloaded} from './Device';
import {cachePathOf, shareCached} from './share';

function saveTo(
  toFile: string,
  {url, headers, timeoutMs, signal}: Download,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    const {jobId, promise} = downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: timeoutMs,
      readTimeout: timeoutMs,
      // Where iOS could resume a download that broke off, it calls this and leaves the promise open.
      resumable: () => reject(new Error('The download broke off')),
    });
    promise.then(resolve, reject);
    signal?.addEventListener('abort', () => stopDownload(jobId));
  });
}

export async function download(request: Download): Promise<Downloaded> {
  const {name, mimeType} = request;
  const path = cachePathOf(name);
  try {
    const {statusCode, body} = await saveTo(path, request);
    return {status: statusCode, errorBody: body ?? '', share: () => shareCached(name, mimeType)};
  } catch (error) {
    // Android leaves the part that it has written.
    if (await exists(path)) await unlink(path);
    throw error;
  }
}
