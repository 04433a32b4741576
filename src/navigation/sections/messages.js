import messageText from '@iconify-icons/mdi/message-text-outline';
import { lazy } from 'react';
import { useUnreadMessageCount } from '../../hooks/useConversations';

export const messages = {
  label: 'Messages',
  icon: messageText,
  useCount: useUnreadMessageCount,
  list: {
    path: 'messages',
    title: 'Messages',
    component: lazy(() => import('../../screens/messages/MessagesScreen')),
  },
  whenNothingIsOpen: {
    title: 'Choose a conversation',
    hint: 'Messages and files are encrypted in transit and in storage. Moderators cannot read them.',
  },
  screens: [
    {
      path: 'messages/:id',
      title: 'Conversation',
      component: lazy(() => import('../../screens/messages/ConversationScreen')),
    },
    {
      path: 'messages/with/:id',
      title: 'New message',
      component: lazy(() => import('../../screens/messages/NewMessageScreen')),
    },
  ],
};
