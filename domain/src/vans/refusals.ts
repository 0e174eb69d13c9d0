export type VanRefusal =
  {code: 'needsVan' | 'restUnexplained'} | {code: 'emptiesShort'; name: string; held: number};
