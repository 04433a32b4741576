import account from '@iconify-icons/mdi/account-circle-outline';
import { useUnreadSubjects } from '../../hooks/useNotices';
import { deferred } from '../../screens/deferred';

export const me = {
  label: 'Me',
  icon: account,
  useCount: () => useUnreadSubjects('/me').size,
  list: {
    path: 'me',
    title: 'Me',
    component: deferred('MeScreen'),
  },
  whenNothingIsOpen: {
    title: 'Your account',
    hint: 'Choose what you would like to see or change.',
  },
  screens: [
    {
      path: 'me/profile',
      title: 'Edit profile',
      component: deferred('EditProfileScreen'),
    },
    {
      path: 'me/notifications',
      title: 'Notification settings',
      component: deferred('NoticeSettingsScreen'),
    },
    {
      path: 'me/calendar',
      title: 'Calendar',
      roles: ['client', 'lawyer'],
      component: deferred('CalendarScreen'),
    },
    {
      path: 'me/availability',
      title: 'Availability',
      roles: ['lawyer'],
      component: deferred('AvailabilityScreen'),
    },
    {
      path: 'me/conflict-check',
      title: 'Conflict check',
      roles: ['lawyer'],
      component: deferred('ConflictCheckScreen'),
    },
    {
      path: 'me/reviews',
      title: 'Reviews received',
      roles: ['lawyer'],
      component: deferred('ReviewsScreen'),
    },
    {
      path: 'me/payouts',
      title: 'Payouts',
      roles: ['lawyer'],
      component: deferred('PayoutsScreen'),
    },
    {
      path: 'me/audit-log',
      title: 'Audit log',
      roles: ['moderator'],
      component: deferred('AuditLogScreen'),
    },
    { path: 'me/data', title: 'Your data', component: deferred('DownloadDataScreen') },
    { path: 'me/delete', title: 'Delete account', component: deferred('DeleteAccountScreen') },
  ],
};
