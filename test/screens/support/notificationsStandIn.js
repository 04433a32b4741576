// expo-notifications, on a phone that has not been asked yet. A test changes what it needs.

export const AndroidImportance = { HIGH: 6 };

export const getPermissionsAsync = jest.fn(async () => ({ granted: false, canAskAgain: true }));
export const requestPermissionsAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const getDevicePushTokenAsync = async () => ({ data: 'device-token' });
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = () => ({ remove() {} });
export const setBadgeCountAsync = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const unregisterForNotificationsAsync = jest.fn();
