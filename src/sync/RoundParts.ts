import type {AxiosInstance} from 'axios';
import type {AppStore} from '../features/store';
import type {ErrorLog} from '../services/ErrorLog';
import type {SentItems} from '../storage/SentItems';
import type {Outbox} from './Outbox';
import type {OwnPhotos} from './OwnPhotos';
import type {ServerClock} from './ServerClock';

/** What the steps of a sync work with. */
export type RoundParts = {
  store: AppStore;
  http: AxiosInstance;
  outbox: Outbox;
  sent: SentItems;
  photos: OwnPhotos;
  clock: ServerClock;
  errors: ErrorLog;
  /** Rejects when the copy isn't on disk. */
  saveCopy(): Promise<void>;
  /** An item or a page has got through. */
  onProgress(): void;
};
