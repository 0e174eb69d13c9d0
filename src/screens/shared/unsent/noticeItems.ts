import type {ItemWordings} from './ItemWording';

export const noticeItems: ItemWordings<'noticesSeen'> = {
  noticesSeen: {icon: 'bell-check', title: 'notices.markedSeen', subjectOf: () => null},
};
