import { act } from '@testing-library/react-native';
import { onePage } from './support/apiStandIn';
import { createMarketplace, LAWYER } from './support/marketplace';
import { fill, renderApp, sees, tap } from './support/renderApp';

test('a lawyer asks a question, watches the answer grow and stops it', async () => {
  const { user, routes } = createMarketplace(LAWYER);
  const session = { id: 's', mode: 'research', title: 'Deposits', updatedAt: new Date() };
  const question = { id: 'q', role: 'user', status: 'complete' };
  const answer = { id: 'a', role: 'assistant', status: 'writing', content: '' };
  const checked = { sources: [], citations: [], quotations: [], hasNoSources: true };
  const { socket } = await renderApp({
    user,
    routes: {
      ...routes,
      'GET /assistant/allowance': () => ({ turnsLeft: 42 }),
      'GET /assistant/sessions': () => onePage([]),
      'POST /assistant/sessions': () => session,
      'GET /assistant/sessions/s': () => session,
      'POST /assistant/sessions/s/turns': ({ body }) => (question.content = body.text),
      'GET /assistant/sessions/s/turns': () => onePage([answer, question]),
      'POST /assistant/turns/a/stop': () =>
        Object.assign(answer, checked, { status: 'stopped', content: 'Within thirty days [3]' }),
    },
  });
  await sees('42 turns left today');
  await tap('Research', 'link');
  await fill({ 'Ask about case law or statutes': 'When is a deposit due back?' });
  await tap('Send');
  await sees('When is a deposit due back?');
  await sees('AI output; verify before relying.');

  await act(async () => {
    socket.push('assistant:text', { id: 'a', offset: 0, text: 'Within thi' });
    socket.push('assistant:text', { id: 'a', offset: 7, text: 'thirty days' });
    socket.push('assistant:text', { id: 'a', offset: 900, text: 'after a gap' });
  });
  await sees('Within thirty days');
  await tap('Stop');
  await sees('You stopped this answer. It did not use a turn.');
  await sees('[No such source]');
});
