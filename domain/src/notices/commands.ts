import {managers} from '../accounts/member';
import {command} from '../command';
import {markNoticesSeen, noticesSeenPayload} from './notice';

export const noticeCommands = {
  noticesSeen: command({
    schema: noticesSeenPayload,
    roles: managers,
    rule: markNoticesSeen,
    needs: ({noticeIds}) => noticeIds,
  }),
};
