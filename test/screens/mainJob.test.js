import { screen } from '@testing-library/react-native';
import { Refusal } from './support/apiStandIn';
import { CLIENT, createMarketplace, LAWYER, NEWCOMER, SLOTS } from './support/marketplace';
import { fill, renderApp, sees, tap } from './support/renderApp';

test('an auto-filled code signs a newcomer in, and onboarding leads to Find', async () => {
  const { user, routes } = createMarketplace(NEWCOMER);
  const verify = jest.fn(() => ({ token: 'token', user }));
  await renderApp({
    routes: { ...routes, 'POST /auth/request': () => ({}), 'POST /auth/verify': verify },
  });
  await fill({ 'E-mail address': ' Person@Example.com' });
  await tap('Send me a code');
  await fill({ 'Six-digit code': '123 456' });
  await tap(/^Client/, 'radio');
  expect(verify.mock.calls[0][0].body).toEqual({ email: 'person@example.com', code: '123456' });

  await tap('Continue');
  await fill({ Name: 'Test Client' });
  await tap('Continue');
  await sees('Enter your city.');
  await fill({ City: 'Albany' });
  await tap('Continue');
  await sees('Test Lawyer');
});

test('a client who loses a slot keeps the summary and books the next', async () => {
  const marketplace = createMarketplace(CLIENT);
  await renderApp(marketplace);
  await tap(/Test Lawyer/, 'link');
  await tap('9:00 AM', 'radio');
  await fill({ 'What do you need help with?': 'A custody question.' });

  marketplace.book(SLOTS[0]);
  await tap('Pay $200 and request');
  await sees('Slot just taken');
  expect(screen.getByDisplayValue('A custody question.')).toBeOnTheScreen();

  await tap('10:00 AM', 'radio');
  await tap('Pay $200 and request');
  await sees('Held: charged only if the request is accepted');
  expect(marketplace.appointments[1]).toMatchObject({
    startAt: SLOTS[1].startAt,
    summary: 'A custody question.',
  });
});

test('a lawyer accepts a request, and is told what cancelling would refund', async () => {
  const marketplace = createMarketplace(LAWYER);
  marketplace.book(SLOTS[0]);
  await renderApp(marketplace);
  await tap('Appointments', 'tab');
  await tap(/Test Client/, 'link');
  await tap('Accept');
  await sees('Paid');
  await tap('Cancel appointment');
  await sees('The client will be refunded the full $200.');
});

test('a lawyer sets weekly hours', async () => {
  const { user, routes } = createMarketplace(LAWYER);
  const availability = { timeZone: user.timeZone, rules: [], blockedDates: [], booked: [] };
  await renderApp({
    user,
    routes: {
      ...routes,
      'GET /me/availability': () => availability,
      'PUT /me/availability': ({ body }) => Object.assign(availability, body),
    },
  });
  await tap('Me', 'tab');
  await tap(/^Availability/, 'link');
  await tap('Tuesday', 'checkbox');
  await fill({ 'Tuesday hours to': '1:30pm' });
  await tap('Save');
  await sees('Availability saved.');
  expect(availability.rules).toEqual([{ weekday: 2, startMin: 540, endMin: 810, slotMinutes: 60 }]);
});

test('a 401 returns to Welcome', async () => {
  const expired = () => Promise.reject(new Refusal(401, 'not_signed_in', 'Sign in to continue.'));
  await renderApp({ user: CLIENT, routes: { 'GET /me': expired } });
  await sees('Sign in or create an account');
});
