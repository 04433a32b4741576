import alarm from '@iconify-icons/mdi/alarm';
import calendar from '@iconify-icons/mdi/calendar-month-outline';
import forum from '@iconify-icons/mdi/forum-outline';
import message from '@iconify-icons/mdi/message-text-outline';
import shield from '@iconify-icons/mdi/shield-account-outline';

export const TOPICS = {
  appointments: {
    icon: calendar,
    label: 'Booking changes',
    hint: 'Requests, confirmations and cancellations',
  },
  reminders: { icon: alarm, label: 'Reminders', hint: '24 hours and 1 hour before a consultation' },
  messages: { icon: message, label: 'Messages', hint: 'Messages that you have not read' },
  community: { icon: forum, label: 'Community', hint: 'Answers and replies to what you post' },
  account: { icon: shield, label: 'Your account', hint: "Moderators' decisions that concern you" },
};
