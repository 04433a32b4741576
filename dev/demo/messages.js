import { randomUUID } from 'node:crypto';
import { sendMessage } from '../../backend/services/messages/messageService.js';
import { requestConversation } from '../../backend/services/messages/requestService.js';
import { addPerson } from './directory.js';
import { DEMO_CLIENTS } from './people.js';

const draft = (body) => ({ id: randomUUID(), body });

/** The first lawyer gets an exchange with the first client, and a request from a stranger. */
export async function seedMessages(context, { lawyers: [lawyer], clients: [client] }) {
  const write = ({ id }, body) =>
    requestConversation(context, { id, role: 'client' }, { lawyerId: lawyer.id, ...draft(body) });

  const { id } = await write(
    client,
    'The other side has written back. Should I answer them myself?',
  );
  await sendMessage(
    context,
    { id: lawyer.id, role: 'lawyer' },
    {
      conversationId: id,
      ...draft('Not yet. Attach their letter here, and I will read it this afternoon.'),
    },
  );
  const stranger = await addPerson(context, 'client', {
    ...DEMO_CLIENTS[0],
    displayName: 'Beatrix Sandoval',
  });
  await write(stranger, 'I have a hearing next month. Are you taking new clients?');
}
