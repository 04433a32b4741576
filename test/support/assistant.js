import assert from 'node:assert/strict';
import { eventually, ok } from './http.js';

/** A new session of this lawyer's, with its `path`, `ask(text or body)` and `turns()`, oldest first. */
export async function openSession(lawyer, mode = 'research') {
  const { id } = await ok(lawyer.post('/assistant/sessions', { mode }));
  const path = `/assistant/sessions/${id}`;
  return {
    id,
    path,
    ask: (turn) =>
      lawyer.post(`${path}/turns`, { mode, ...(typeof turn === 'string' ? { text: turn } : turn) }),
    turns: async () => (await ok(lawyer.get(`${path}/turns`))).items.reverse(),
  };
}

export const turnsLeft = async (lawyer) => (await ok(lawyer.get('/assistant/allowance'))).turnsLeft;

/** The session's last answer, once some of it has been saved. */
export const halfWritten = (session) =>
  eventually(async () => {
    const answer = (await session.turns()).at(-1);
    assert.ok(answer.status === 'writing' && answer.content);
    return answer;
  });
