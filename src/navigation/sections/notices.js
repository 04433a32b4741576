import { lazy } from 'react';

export const notices = {
  label: 'Notifications',
  screens: [
    {
      path: 'notifications',
      title: 'Notifications',
      component: lazy(() => import('../../screens/notices/NoticesScreen')),
    },
  ],
};
