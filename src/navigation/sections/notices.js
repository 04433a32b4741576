import { deferred } from '../../screens/deferred';

export const notices = {
  label: 'Notifications',
  screens: [
    {
      path: 'notifications',
      title: 'Notifications',
      component: deferred('NoticesScreen'),
    },
  ],
};
