import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** A browser is `unsupported`: it gets the inbox and the banner only. */
export type PushPermission = 'unsupported' | 'unasked' | 'granted' | 'denied';

export interface Tap {
  id: string;
  data: unknown;
}

function permissionOf({ granted, status }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return status === Notifications.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
}

export async function readPushPermission(): Promise<PushPermission> {
  return permissionOf(await Notifications.getPermissionsAsync());
}

export async function askPushPermission(): Promise<PushPermission> {
  return permissionOf(await Notifications.requestPermissionsAsync());
}

/** Android shows a push only on a channel that exists. Naming one again renames it. */
export async function nameChannels(names: Record<string, string>): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  for (const [id, name] of Object.entries(names)) {
    await Notifications.setNotificationChannelAsync(id, { name, importance });
  }
}

/** Needs the network. Expo finds the project's id in the app's configuration. */
export async function readPushToken(): Promise<string> {
  return (await Notifications.getExpoPushTokenAsync()).data;
}

export function clearShownPushes(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

/** Reports taps, the one that started the app included, which may come twice. Returns the way to stop. */
export function watchPushes({
  onArrive,
  onTap,
}: {
  onArrive: () => void;
  onTap: (tap: Tap) => void;
}): () => void {
  // While the app is open, its own banner does the telling.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: false,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  function tapped(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    const { identifier, content } = response.notification.request;
    Notifications.clearLastNotificationResponse();
    onTap({ id: identifier, data: content.data });
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener(onArrive),
    Notifications.addNotificationResponseReceivedListener(tapped),
  ];
  tapped(Notifications.getLastNotificationResponse());
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
