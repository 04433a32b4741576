import { act } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { api } from '../../src/services/api';
import { writeCachedFile } from '../../src/services/saveFile';
import { signInWithCode, signOut } from '../../src/stores/sessionStore';
import { CLIENT, createMarketplace, NEWCOMER } from './support/marketplace';
import { renderApp } from './support/renderApp';

function renderSignedIn(routes) {
  const marketplace = createMarketplace(CLIENT);
  return renderApp({
    user: CLIENT,
    routes: { ...marketplace.routes, 'POST /auth/sign-out': () => ({}), ...routes },
  });
}

test("signing out wipes the files and photos in the phone's cache", async () => {
  await renderSignedIn();
  const clearPhotos = jest.spyOn(Image, 'clearDiskCache');
  const shared = new File(writeCachedFile({ bytes: [1], name: 'lease.pdf' }));
  const picked = new File(Paths.cache, 'DocumentPicker', 'will.pdf');
  picked.create({ intermediates: true });
  expect([shared.exists, picked.exists]).toEqual([true, true]);

  await act(signOut);
  expect([shared.exists, picked.exists]).toEqual([false, false]);
  expect(clearPhotos).toHaveBeenCalled();
});

test('a slow reply to one account does not reach the next', async () => {
  let reply;
  await renderSignedIn({
    'GET /documents/slow': () => new Promise((resolve) => (reply = resolve)),
    'POST /auth/verify': () => ({ token: 'next', user: NEWCOMER }),
  });
  const slow = api.get('/documents/slow');
  await act(async () => {});
  await act(signOut);
  await act(() => signInWithCode({}));
  reply({ text: 'Privileged' });
  await expect(slow).rejects.toMatchObject({ code: 'signed_out' });
});
