import { randomUUID } from 'expo-crypto';
import { hasWindowFocus } from '../utils/browserWindow';
import { stopAll } from '../utils/stopAll';
import { createAccountStore } from './accountStore';

// Browser tabs share these stores, and the last write wins. So only the tab in use writes the
// words. Any tab may write what became of them, because losing that costs only a harmless resend.
const useQueueStore = createAccountStore('outbox', { queue: [] });
const useOutcomeStore = createAccountStore('outboxOutcomes', {});

const unsentOf = ({ queue }, outcomes) =>
  queue.map((entry) => ({ ...entry, ...outcomes[entry.id] })).filter(({ isSent }) => !isSent);

/** Oldest first. One that the server has turned down carries its `refusal`. */
export const unsentMessages = () => unsentOf(useQueueStore.getState(), useOutcomeStore.getState());

export const useOutbox = () => unsentOf(useQueueStore(), useOutcomeStore());

export const useUnsentMessages = (personId) =>
  useOutbox().filter((entry) => entry.personId === personId);

function writeQueue(queue) {
  useQueueStore.setState({ queue });
  useOutcomeStore.setState({}, true);
}

/** Takes `{personId, conversationId, body, attachment}`. With no conversation, it is a request. */
export const queueMessage = (message) =>
  writeQueue([...unsentMessages(), { ...message, id: randomUUID() }]);

const unsentExcept = ({ id }) => unsentMessages().filter((entry) => entry.id !== id);

export const discardMessage = (message) => writeQueue(unsentExcept(message));

export const retryMessage = ({ refusal, ...message }) =>
  writeQueue([...unsentExcept(message), message]);

/** `outcome` is `{isSent: true}` or `{refusal}`. */
export function settleMessage({ id }, outcome) {
  useOutcomeStore.setState({ [id]: outcome });
  if (hasWindowFocus()) writeQueue(unsentMessages());
}

export function onOutboxChange(listener) {
  const stops = [useQueueStore, useOutcomeStore].map((store) => store.subscribe(listener));
  return () => stopAll(stops);
}
