import type {VanLoadPayload} from '@draybook/domain';

export type VanList = 'Van' | 'VanLoads';

export type VanParams = {
  VanLoad: {id: string};
  VanLoadCount: {id: string};
  VanLoadForm: {initial?: Partial<VanLoadPayload>};
};
