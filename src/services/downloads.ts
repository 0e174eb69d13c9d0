import axios from 'axios';
import type {Device, Download, Downloaded} from '../device/Device';
import {TIMEOUT_MS, type ApiClient} from './ApiClient';
import {Failure, type Problem} from './problems';

export type ServerFile = Pick<Download, 'name' | 'mimeType' | 'signal'> & {
  path: string;
  params: object;
  timeoutMs?: number;
};

/** Saves a file of the server's on the phone, or throws a `Failure`. */
export type Downloader = (file: ServerFile) => Promise<Downloaded>;

/** An answer that isn't our server's, such as a proxy's error page, counts as no answer. */
function problemIn(body: string): Problem {
  try {
    const problem: Problem = JSON.parse(body);
    return typeof problem.code === 'string' ? problem : {code: 'unreachable'};
  } catch {
    return {code: 'unreachable'};
  }
}

export function downloaderFor(device: Device, api: ApiClient, orgId: string): Downloader {
  return async ({path, params, timeoutMs = TIMEOUT_MS, ...file}) => {
    const answer = await api.sendBy(orgId, (baseURL, headers) =>
      device
        .download({...file, url: axios.getUri({baseURL, url: path, params}), headers, timeoutMs})
        .catch(error => Promise.reject(new Failure({code: 'unreachable'}, error))),
    );
    if (answer.status !== 200) throw new Failure(problemIn(answer.errorBody));
    return answer;
  };
}
