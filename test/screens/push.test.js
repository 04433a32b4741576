import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { leaveDevice } from '../../src/stores/sessionStore';
import { CLIENT, createMarketplace, SLOTS } from './support/marketplace';
import { renderApp, sees, tap } from './support/renderApp';

const setPermission = (granted, canAskAgain) =>
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain });

function marketplaceWithPush() {
  const { user, routes, book } = createMarketplace(CLIENT);
  const phones = [];
  setPermission(false, true);
  return {
    user,
    phones,
    appointment: book({ ...SLOTS[0], summary: 'A custody question.' }),
    routes: {
      ...routes,
      'GET /me/notice-settings': () => ({ hasPush: true, mail: {}, push: {} }),
      'PUT /me/phone': ({ body }) => phones.push(body),
    },
  };
}

test.each([
  ['allowed', true, 'device-token'],
  ['denied', false, null],
])('push is offered at the first appointment, and %s', async (_, granted, pushToken) => {
  const marketplace = marketplaceWithPush();
  Notifications.requestPermissionsAsync.mockImplementation(async () =>
    setPermission(granted, true),
  );
  await renderApp(marketplace);
  await tap('Appointments', 'tab');
  await sees('Requested');
  expect(screen.queryByText('Get notified on this phone?')).toBeNull();
  expect(marketplace.phones).toEqual([]);

  await tap(/Requested/, 'link');
  await tap('Continue');
  await waitFor(() => expect(marketplace.phones).toEqual([{ platform: Platform.OS, pushToken }]));
});

test('a push that started the app opens its screen, and leaving kills the token', async () => {
  const marketplace = marketplaceWithPush();
  setPermission(true, true);
  const { id } = marketplace.appointment;
  const data = { path: `/appointments/${id}`, subjectId: id };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });
  await renderApp(marketplace);
  await sees('A custody question.');

  Notifications.unregisterForNotificationsAsync.mockClear();
  await act(leaveDevice);
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});
