import { act, screen } from '@testing-library/react-native';
import { onePage } from './support/apiStandIn';
import { CLIENT, createMarketplace, LAWYER } from './support/marketplace';
import { fill, renderApp, sees, tap } from './support/renderApp';

function createChat() {
  const conversation = {
    id: 'chat',
    state: 'open',
    lawyerId: LAWYER.id,
    other: { id: LAWYER.id, name: LAWYER.displayName },
    otherReadSeq: 0,
    unreadCount: 0,
  };
  const messages = [];
  function store(sender, { id, body }) {
    const seq = messages.length + 1;
    messages.unshift({
      id,
      body,
      seq,
      conversationId: 'chat',
      senderId: sender.id,
      sentAt: new Date(),
    });
    return messages[0];
  }
  const routes = {
    ...createMarketplace(CLIENT).routes,
    'GET /conversations': () => onePage([conversation]),
    'GET /conversations/chat': () => conversation,
    'GET /conversations/chat/messages': () => onePage(messages),
  };
  const events = { 'message:send': (draft) => store(CLIENT, draft), 'message:read': jest.fn() };
  return { user: CLIENT, routes, events, store };
}

test('a message written with no connection is pending, then sent after what was missed', async () => {
  const chat = createChat();
  const { socket } = await renderApp(chat);
  await tap('Messages', 'tab');
  await tap(/No messages yet/, 'link');

  socket.connected = false;
  await fill({ Message: 'I found the lease.' });
  await tap('Send');
  await sees('Pending');
  chat.store(LAWYER, { id: 'missed', body: 'Do you have the lease?' });

  await act(async () => socket.connect());
  await sees('Sent');
  await sees('Do you have the lease?');
  expect(screen.getAllByText(/^(I found|Do you)/).map(({ props }) => props.children)).toEqual([
    'I found the lease.',
    'Do you have the lease?',
  ]);
  expect(chat.events['message:read']).toHaveBeenCalled();
});
