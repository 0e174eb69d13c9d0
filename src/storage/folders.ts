/** How the keys of a workspace start, apart from those of the copy. */
export const folders = {
  outbox: 'outbox/',
  /** Items that the server has accepted, in case it loses them. */
  sent: 'sent/',
  drafts: 'draft/',
  photos: 'photo/',
  pings: 'ping/',
  /** Answers of the server, which may be dropped at any time. */
  cache: 'cache/',
  /** Work that an upgrade couldn't rewrite, as the text that it was. */
  notUpgraded: 'notUpgraded/',
} as const;
