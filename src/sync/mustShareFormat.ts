import {FORMAT} from '@draybook/domain';
import type {AxiosInstance} from 'axios';
import {Failure} from '../services/problems';

/** A server of format 1 names none and checks none, and would misread what this app sends. */
export async function mustShareFormat(http: AxiosInstance): Promise<void> {
  const {service, format = 1} = (await http.get('/health')).data;
  if (service !== 'draybook') throw new Failure({code: 'unreachable'});
  if (format !== FORMAT) throw new Failure({code: format < FORMAT ? 'serverTooOld' : 'appTooOld'});
}
