import messageText from '@iconify-icons/mdi/message-text-outline';
import { useUnreadMessageCount } from '../../hooks/useConversations';
import { deferred } from '../../screens/deferred';

export const messages = {
  label: 'Messages',
  icon: messageText,
  useCount: useUnreadMessageCount,
  list: {
    path: 'messages',
    title: 'Messages',
    component: deferred('MessagesScreen'),
  },
  whenNothingIsOpen: {
    title: 'Choose a conversation',
    hint: 'Messages and files are encrypted in transit and in storage. Moderators cannot read them.',
  },
  screens: [
    {
      path: 'messages/:id',
      title: 'Conversation',
      component: deferred('ConversationScreen'),
    },
    {
      path: 'messages/with/:id',
      title: 'New message',
      component: deferred('NewMessageScreen'),
    },
  ],
};
