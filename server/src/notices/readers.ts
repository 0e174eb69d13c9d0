import type {noticeCommands} from '@draybook/domain';
import type {Readers} from '../outbox/Readers';

export const noticeReaders: Readers<keyof typeof noticeCommands> = {
  noticesSeen: ({noticeIds}, read) => read.many('notices', noticeIds),
};
