import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../../App';
import { api } from '../../../src/services/api';
import { setSocketFactory } from '../../../src/services/socket';
import { leaveDevice, useSessionStore } from '../../../src/stores/sessionStore';
import { inMemoryApi } from './apiStandIn';
import { inProcessSocket } from './socketStandIn';

// A screen's code is compiled when it is first opened.
configure({ asyncUtilTimeout: 60_000 });

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  cleanup();
  await leaveDevice();
  await AsyncStorage.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
});

/** The whole app against in-memory `routes` and `events`, signed in as `user` if one is given. */
export async function renderApp({ routes, events = {}, user }) {
  const socket = inProcessSocket(events);
  setSocketFactory(() => socket);
  api.defaults.adapter = inMemoryApi(routes);
  if (user) await AsyncStorage.setItem('session', JSON.stringify({ token: 'token', user }));
  render(<App />);
  await act(async () => {});
  return { socket };
}

export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
  }
}

export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
