import account from '@iconify-icons/mdi/account-circle-outline';
import { lazy } from 'react';

export const me = {
  label: 'Me',
  icon: account,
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
