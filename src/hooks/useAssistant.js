import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MINUTE, SECOND } from '../../common/time.js';
import { api } from '../services/api';
import { copyFromLists, refresh, useList, useResource } from './useServerData';
import { useSocketEvent } from './useSocket';

const SESSIONS = '/assistant/sessions';

export const sessionPath = (id) => `${SESSIONS}/${id}`;

export const isBeingWritten = ({ status }) => status === 'writing';

/** The draft that an edit or a revision starts from. */
export const currentDraftIn = (turns) =>
  turns.find(
    ({ role, mode, status }) =>
      role === 'assistant' && mode === 'draft' && ['complete', 'cut_off'].includes(status),
  );

const refreshAssistant = () => refresh('/assistant');

/** The list also hears of changes, for itself and for every screen that opens from it. */
export function useAssistantSessions() {
  useSocketEvent('assistant:changed', refreshAssistant);
  return useList(SESSIONS);
}

export const useAllowance = () =>
  useResource('/assistant/allowance', { refetchInterval: MINUTE }).data;

export const useAssistantSession = (id) =>
  useResource(sessionPath(id), copyFromLists(SESSIONS, id));

/** Newest first. Polling carries an answer on while the socket is down. */
export const useTurns = (sessionId) =>
  useList(`${sessionPath(sessionId)}/turns`, {
    refetchInterval: ({ state }) =>
      !state.error?.isRefusal && state.data?.pages[0].items.some(isBeingWritten) && 2 * SECOND,
  });

/** As much of an answer as has arrived, by socket or by polling. */
export function useGrowingText({ id, content }) {
  const [heard, setHeard] = useState('');
  const longest = (text) => (text.length > content.length ? text : content);
  useSocketEvent('assistant:text', (event) => {
    if (event.id !== id) return;
    setHeard((before) => {
      const known = longest(before);
      return event.offset <= known.length ? known.slice(0, event.offset) + event.text : before;
    });
  });
  return longest(heard);
}

export const ask = (sessionId, turn) =>
  api.post(`${sessionPath(sessionId)}/turns`, { ...turn, wait: false }).finally(refreshAssistant);

export const renameSession = (id, title) =>
  api.patch(sessionPath(id), { title }).then(refreshAssistant);

export async function deleteSession(id) {
  await api.delete(sessionPath(id));
  refreshAssistant();
}

/** Makes a session for a first turn, and opens it in place of the current screen. */
export function useStartSession(mode) {
  const navigation = useNavigation();
  return async (turn) => {
    const { id } = await api.post(SESSIONS, { mode });
    try {
      await ask(id, turn);
    } catch (error) {
      if (error.isRefusal) await deleteSession(id);
      throw error;
    }
    navigation.replace('assistant/sessions/:id', { id });
  };
}

export const stopAnswer = (id) => api.post(`/assistant/turns/${id}/stop`).then(refreshAssistant);

export const editDraft = (id, content) =>
  api.patch(`/assistant/turns/${id}`, { content }).then(refreshAssistant);
