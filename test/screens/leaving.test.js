import AsyncStorage from '@react-native-async-storage/async-storage';
import { CLIENT, createMarketplace } from './support/marketplace';
import { renderApp, sees, tap } from './support/renderApp';

test('a client deletes their account, and the phone forgets it', async () => {
  const { user, routes } = createMarketplace(CLIENT);
  const remove = jest.fn(() => ({}));
  await renderApp({
    user,
    routes: {
      ...routes,
      'GET /me/deletion': () => ({ appointments: [], unrefundedCents: 0, owedCents: 0 }),
      'DELETE /me': remove,
    },
  });
  await tap('Me', 'tab');
  await tap('Delete account', 'link');
  await tap('Delete my account');
  expect(remove).not.toHaveBeenCalled();
  await tap('Delete for good');
  await sees('Your account is deleted.');
  expect(remove).toHaveBeenCalledTimes(1);
  expect(await AsyncStorage.getItem('session')).toBeNull();
});
