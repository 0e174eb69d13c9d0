import axios from 'axios';
import {TIMEOUT_MS} from './ApiClient';

/** What a user types or pastes, such as an invite link, as the origin of their server. */
export function originOf(typed: string): string | null {
  const [, scheme = 'https://', host] =
    /^(https?:\/\/)?([^\s/?#]+)(?:[/?#]|$)/i.exec(typed.trim()) ?? [];
  return host ? (scheme + host).toLowerCase() : null;
}

export async function isDraybookServer(origin: string): Promise<boolean> {
  const answer = await axios.get(`${origin}/health`, {timeout: TIMEOUT_MS}).catch(() => null);
  return answer?.data?.service === 'draybook';
}
