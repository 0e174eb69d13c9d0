import type {SendText, Text} from '../server/src/services';

export type SmsRecorder = {sendText: SendText; texts: (Text & {at: string})[]};

/** Keeps texts in memory, oldest first, instead of sending them. */
export function createSmsRecorder(): SmsRecorder {
  const texts: SmsRecorder['texts'] = [];
  return {texts, sendText: async text => void texts.push({...text, at: new Date().toISOString()})};
}
