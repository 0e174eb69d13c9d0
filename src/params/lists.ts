import type {DispatchStage} from '../features/deliveries';

/** What a list starts on, where that isn't its usual view. */
export type ListStart = {stage?: DispatchStage};

/** Each link to a list makes a new one. The tab bar and the drawer make none. */
export type ListOpening = {id: string; start?: ListStart};
