import {type AxiosInstance} from 'axios';
import type {Photos} from '../device/Device';
import {photosSlice, type OwnPhoto} from '../features/photosSlice';
import type {AppStore} from '../features/store';
import {Failure, isTemporary, problemOf, type Problem} from '../services/problems';
import type {Disk} from '../storage/Disk';
import {folders} from '../storage/folders';
import {KEEP_SENT_MS} from '../storage/SentItems';

const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * The photos taken on this phone. They upload beside the outbox and never hold it up, and then stay
 * as long as sent items do.
 */
export class OwnPhotos {
  private isUploading = false;

  constructor(
    private readonly store: AppStore,
    private readonly disk: Disk,
    private readonly files: Photos,
    private readonly http: AxiosInstance,
  ) {}

  add(id: string): Promise<void> {
    return this.save({id, takenAt: new Date().toISOString(), isUploaded: false, lastError: null});
  }

  async remove(id: string): Promise<void> {
    await this.disk.write({[folders.photos + id]: []});
    this.store.dispatch(photosSlice.actions.removed(id));
    await this.files.remove(id);
  }

  async uploadAllAgain(): Promise<void> {
    for (const photo of Object.values(this.store.getState().photos))
      await this.save({...photo, isUploaded: false});
  }

  /** Stops at the first temporary failure. The next sync tries again. */
  async uploadWaiting(): Promise<void> {
    if (this.isUploading) return;
    this.isUploading = true;
    try {
      for (const photo of Object.values(this.store.getState().photos)) {
        if (!photo.isUploaded) await this.upload(photo);
        else if (Date.now() - Date.parse(photo.takenAt) > KEEP_SENT_MS) await this.remove(photo.id);
      }
    } finally {
      this.isUploading = false;
    }
  }

  private async upload(photo: OwnPhoto): Promise<void> {
    let lastError: Problem | null = null;
    try {
      const jpeg = await this.files.read(photo.id).catch((cause: unknown) => {
        throw new Failure({code: 'notFound'}, cause);
      });
      await this.http.put(`/photos/${photo.id}`, jpeg, {
        headers: {'Content-Type': 'image/jpeg'},
        timeout: UPLOAD_TIMEOUT_MS,
      });
    } catch (error) {
      lastError = problemOf(error);
      if (isTemporary(lastError)) throw error;
    }
    const wasRetaken = !this.store.getState().photos[photo.id];
    if (!wasRetaken) await this.save({...photo, isUploaded: !lastError, lastError});
  }

  private async save(photo: OwnPhoto): Promise<void> {
    await this.disk.write({[folders.photos + photo.id]: [photo]});
    this.store.dispatch(photosSlice.actions.stored(photo));
  }
}
