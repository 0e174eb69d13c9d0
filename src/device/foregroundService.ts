import notifee, {AndroidForegroundServiceType, AndroidImportance} from '@notifee/react-native';
import type {TrackingOptions} from './Device';

const NOTICE_ID = 'delivery-tracking';

// The service has no work of its own: it keeps the app alive until it is stopped.
notifee.registerForegroundService(() => new Promise(() => undefined));
// A tap on the notice only opens the app, but Notifee wants a handler all the same.
notifee.onBackgroundEvent(() => Promise.resolve());

/** Android lets an app follow the phone in the background only behind a standing notice. */
export async function startForegroundService(notice: TrackingOptions['notice']): Promise<void> {
  // A refusal hides the notice, and the service still runs.
  await notifee.requestPermission();
  const channelId = await notifee.createChannel({
    id: NOTICE_ID,
    name: notice.title,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: NOTICE_ID,
    title: notice.title,
    body: notice.body,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
  });
}

export function stopForegroundService(): Promise<void> {
  return notifee.stopForegroundService();
}
