import type {Position, Symbology} from '@draybook/domain';
import type {ComponentType} from 'react';
import type {DatePickerProps} from '../components';

/** Everything the app needs from the phone. The entry point hands it to `App`. */
export type Device = {
  storage: Storage;
  tokenStore: TokenStore;
  network: Network;
  /** Opens the server's sign-in page in the system browser. Null when the user backs out. */
  signIn(serverUrl: string, language: string): Promise<Tokens | null>;
  permissions: Permissions;
  Scanner: ComponentType<ScannerProps>;
  buzz(kind: Buzz): void;
  /** Keeps the screen on. Returns the way to let it sleep again. */
  keepAwake(): () => void;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  photos: Photos;
  /** One fix, or null when none comes in time. It doesn't ask for access. */
  locate(): Promise<Position | null>;
  tracking: Tracking;
  share: Share;
  /** Saves an answer as a file, without holding it in memory. Rejects unless the whole of it came. */
  download(request: Download): Promise<Downloaded>;
  /** Opens a `tel:` or web address in the app that handles it. */
  openUrl(url: string): Promise<void>;
  /** Lets the user pick a CSV or XLSX file. Null when they back out. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  DatePicker: ComponentType<DatePickerProps>;
};

export type Storage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Writes all the entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
};

export type Tokens = {accessToken: string; refreshToken: string};

/** A sign-out that its server has yet to hear of. */
export type SignOut = {serverUrl: string; refreshToken: string};

export type TokenStore = {
  read(): Promise<Tokens | null>;
  save(tokens: Tokens): Promise<void>;
  /** Leaves the sign-outs. */
  clear(): Promise<void>;
  readSignOuts(): Promise<SignOut[]>;
  saveSignOuts(signOuts: SignOut[]): Promise<void>;
};

export type Network = {
  /** Reports the present state soon after the call, then each change. Returns the way to stop. */
  watch(onChange: (isConnected: boolean) => void): () => void;
};

export type PermissionName = 'camera' | 'location' | 'backgroundLocation';

/** `denied` can still be asked for. `blocked` changes only in the phone's settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export type Permissions = {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
};

export type SeenCode = {text: string; symbology: Symbology};

/** A live camera picture that fills its parent. */
export type ScannerProps = {
  isActive: boolean;
  isTorchOn: boolean;
  /** Gets the codes that the user can see, for every frame that has any: many times a second. */
  onCodes(codes: SeenCode[]): void;
  onError(error: Error): void;
};

export type Buzz = 'counted' | 'over' | 'unknown';

export type PhotoCameraHandle = {
  /** Takes a JPEG and keeps it on the phone under this id, until `Photos.remove`. */
  take(photoId: string): Promise<void>;
};

/** A live camera picture that fills its parent. */
export type PhotoCameraProps = {ref: React.Ref<PhotoCameraHandle>};

/** The photos that wait on this phone. */
export type Photos = {
  /** An address that `Image` can show. */
  uriOf(photoId: string): string;
  read(photoId: string): Promise<ArrayBuffer>;
  remove(photoId: string): Promise<void>;
};

export type TrackingOptions = {
  everyMs: number;
  /** The words of the notice that Android shows while the app follows the phone. */
  notice: {title: string; body: string};
  /** Whether Android may ask the user to turn the phone's location on. */
  mayAsk: boolean;
  onPosition(position: Position): void;
  /** The tracking has ended, because the phone's location is turned off. */
  onLocationOff(): void;
};

/** Position fixes that go on while the app is in the background. */
export type Tracking = {
  start(options: TrackingOptions): Promise<void>;
  stop(): Promise<void>;
};

/** Both resolve when the share sheet closes, whether or not the user sent anything. */
export type Share = {
  text(title: string, message: string): Promise<void>;
  file(name: string, mimeType: string, content: string): Promise<void>;
};

export type Download = {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
  /** The longest wait for the next bytes. */
  timeoutMs: number;
  signal?: AbortSignal;
};

/** A success can be handed to the share sheet, and any other answer has an `errorBody`. */
export type Downloaded = {status: number; errorBody: string; share(): Promise<void>};

export type PickedFile = {
  name: string;
  sizeBytes: number | null;
  /** Adds the file to a multipart body without reading it into memory. */
  appendTo(form: FormData, field: string): void;
};
