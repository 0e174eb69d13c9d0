export type VanRefusal =
  | {code: 'needsVan' | 'restUnexplained' | 'emptiesGone'}
  | {code: 'emptiesShort'; name: string; held: number};
