import {AppState} from 'react-native';
import type {Device} from '../device/Device';
import {selectActiveDeliveries} from '../features/deliveries';
import type {Workspace} from './openWorkspace';
import type {Session} from './Session';

/**
 * When a driver swipes the app away, Android unmounts the screens while the location service keeps
 * the JavaScript running. The workspace then lives on, and syncs with each ping. So it is held
 * here, outside React, and a phone never has more than one.
 */
const closers = new WeakMap<Device, () => void>();

export function closeLiveWorkspace(device: Device): void {
  closers.get(device)?.();
  closers.delete(device);
}

/** Never unsubscribes, since the server can end a sign-in while no screen is mounted. */
export function closeWorkspaceOnLeaving(device: Device, session: Session): void {
  session.subscribe(() => {
    const state = session.getState();
    const isInCompany =
      state.status === 'signedIn' && state.profile.orgs.some(org => org.id === state.chosenOrgId);
    if (!isInCompany) closeLiveWorkspace(device);
  });
}

/** Starts syncing and tracking. Returns what to call when the workspace's screens are gone. */
export function goLive(
  device: Device,
  {userId, store, sync, tracker, actor}: Workspace,
  onClosed: () => void,
): () => void {
  function trackWhileDelivering(): void {
    const isDriver = actor().role === 'driver';
    tracker.setNeeded(isDriver && selectActiveDeliveries(store.getState(), userId).length > 0);
  }

  const unsubscribe = store.subscribe(trackWhileDelivering);
  const stopPolling = sync.start(device.network);
  const returning = AppState.addEventListener('change', state => {
    if (state !== 'active') return;
    void sync.now();
    void tracker.startIfAllowed();
  });

  function close(): void {
    unsubscribe();
    tracker.setNeeded(false);
    sync.close();
    onClosed();
  }

  closeLiveWorkspace(device);
  closers.set(device, close);
  trackWhileDelivering();
  return () => {
    stopPolling();
    returning.remove();
    if (!tracker.isOn) close();
  };
}
