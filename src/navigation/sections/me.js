import account from '@iconify-icons/mdi/account-circle-outline';
import { lazy } from 'react';
import { useUnreadSubjects } from '../../hooks/useNotices';

export const me = {
  label: 'Me',
  icon: account,
  useCount: () => useUnreadSubjects('/me').size,
  list: {
    path: 'me',
    title: 'Me',
    component: lazy(() => import('../../screens/account/MeScreen')),
  },
  whenNothingIsOpen: {
    title: 'Your account',
    hint: 'Choose what you would like to see or change.',
  },
  screens: [
    {
      path: 'me/profile',
      title: 'Edit profile',
      component: lazy(() => import('../../screens/account/EditProfileScreen')),
    },
    {
      path: 'me/notifications',
      title: 'Notification settings',
      component: lazy(() => import('../../screens/notices/NoticeSettingsScreen')),
    },
    {
      path: 'me/calendar',
      title: 'Calendar',
      roles: ['client', 'lawyer'],
      component: lazy(() => import('../../screens/account/CalendarScreen')),
    },
    {
      path: 'me/availability',
      title: 'Availability',
      roles: ['lawyer'],
      component: lazy(() => import('../../screens/availability/AvailabilityScreen')),
    },
    {
      path: 'me/reviews',
      title: 'Reviews received',
      roles: ['lawyer'],
      component: lazy(() => import('../../screens/account/ReviewsScreen')),
    },
    {
      path: 'me/payouts',
      title: 'Payouts',
      roles: ['lawyer'],
      component: lazy(() => import('../../screens/account/PayoutsScreen')),
    },
  ],
};
