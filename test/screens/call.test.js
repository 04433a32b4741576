import { openURL } from 'expo-linking';
import { after, HOUR } from '../../common/time.js';
import { CLIENT, createMarketplace } from './support/marketplace';
import { renderApp, tap } from './support/renderApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

test('Join call opens the room in the browser with a ticket', async () => {
  const { user, routes, book } = createMarketplace(CLIENT);
  const { id } = book({
    status: 'confirmed',
    startAt: new Date(),
    endAt: after(Date.now(), HOUR),
    priceCents: 0,
  });
  const roomAt = (appointmentId) => `https://law.example.org/calls/${appointmentId}#ticket`;
  await renderApp({
    user,
    routes: { ...routes, 'POST /calls/:id/ticket': ({ params }) => ({ url: roomAt(params.id) }) },
  });
  await tap('Appointments', 'tab');
  await tap(/Test Lawyer/, 'link');
  await tap('Join call');
  expect(openURL).toHaveBeenCalledWith(roomAt(id));
});
