import * as Notifications from 'expo-notifications';

export const CAN_RECEIVE_PUSH = true;

/** `{granted, canAskAgain}` */
export const readPushPermission = () => Notifications.getPermissionsAsync();

// Android shows its permission prompt only once the app has a channel. iOS ignores this.
const createChannel = () =>
  Notifications.setNotificationChannelAsync('default', {
    name: 'Appointments and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });

export async function requestPushPermission() {
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

/** The token from Apple or Google itself, which no service of Expo's ever sees. */
export async function getPushToken() {
  await createChannel();
  return (await Notifications.getDevicePushTokenAsync()).data;
}

/** Gives `listener` the data of each tapped push, beginning with any that started the app. */
export function onPushTapped(listener) {
  function hear(response) {
    const data = response?.notification.request.content.data;
    if (!data?.path) return;
    Notifications.clearLastNotificationResponse();
    listener(data);
  }
  hear(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  return () => subscription.remove();
}

export const setIconBadge = (count) => Notifications.setBadgeCountAsync(count);

/** Kills the token on the phone itself, since a sign-out may not have reached the server. */
export const stopPush = () =>
  Promise.allSettled([
    Notifications.unregisterForNotificationsAsync(),
    Notifications.dismissAllNotificationsAsync(),
    setIconBadge(0),
  ]);
