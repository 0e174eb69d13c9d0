import type {Buzz, Device} from '../../src/device/Device';
import {createCamera, type CameraControls} from './camera';
import {DatePicker} from './DatePicker';
import {createDisplay, type DisplayControls} from './display';
import {createDownload} from './download';
import {createFiles, type FileControls} from './files';
import {createLocation, type LocationControls} from './location';
import {createNetwork, type NetworkControls} from './network';
import {createPermissions, type PermissionControls} from './permissions';
import {createPhotos, type PhotoControls} from './photos';
import {createShare, type Shared} from './share';
import {createSignIn, type SignInControls} from './signIn';
import {createMemoryStorage} from './storage';
import {createMemoryTokenStore} from './tokenStore';
import {createTracking, type TrackingControls} from './tracking';

/** What a test or the preview does to the phone, and sees of it. Lists are oldest first. */
export type StandInControls = {
  storage: {entries: Map<string, string>};
  network: NetworkControls;
  signIn: SignInControls;
  permissions: PermissionControls;
  camera: CameraControls;
  display: DisplayControls;
  photos: PhotoControls;
  location: LocationControls;
  tracking: TrackingControls;
  files: FileControls;
  buzzes: Buzz[];
  shared: Shared[];
  openedUrls: string[];
};

export type StandInDevice = {device: Device; controls: StandInControls};

/** To play an app restart, hand in the first device's `entries` and its `tokenStore`. */
export type HandedIn = Partial<Device> & {entries?: Map<string, string>};

/** A phone without hardware. A part that is handed in takes the place of its stand-in. */
export function createStandInDevice({entries = new Map(), ...parts}: HandedIn = {}): StandInDevice {
  const network = createNetwork();
  const signIn = createSignIn();
  const permissions = createPermissions();
  const camera = createCamera();
  const display = createDisplay();
  const photos = createPhotos();
  const location = createLocation(permissions.controls);
  const tracking = createTracking(location.controls);
  const files = createFiles();
  const buzzes: Buzz[] = [];
  const shared: Shared[] = [];
  const openedUrls: string[] = [];

  return {
    device: {
      storage: createMemoryStorage(entries),
      tokenStore: createMemoryTokenStore(),
      share: createShare(shared),
      download: createDownload(shared),
      DatePicker,
      buzz(kind) {
        buzzes.push(kind);
      },
      async openUrl(url) {
        openedUrls.push(url);
      },
      ...network.parts,
      ...signIn.parts,
      ...permissions.parts,
      ...camera.parts,
      ...display.parts,
      ...photos.parts,
      ...location.parts,
      ...tracking.parts,
      ...files.parts,
      ...parts,
    },
    controls: {
      storage: {entries},
      network: network.controls,
      signIn: signIn.controls,
      permissions: permissions.controls,
      camera: camera.controls,
      display: display.controls,
      photos: photos.controls,
      location: location.controls,
      tracking: tracking.controls,
      files: files.controls,
      buzzes,
      shared,
      openedUrls,
    },
  };
}
