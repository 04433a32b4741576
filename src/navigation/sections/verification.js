import shieldCheck from '@iconify-icons/mdi/shield-check-outline';
import { lazy } from 'react';

export const verification = {
  label: 'Verification',
  icon: shieldCheck,
  list: {
    path: 'verification',
    title: 'Verification',
    component: lazy(() => import('../../screens/verification/QueueScreen')),
  },
  whenNothingIsOpen: {
    title: 'Choose a lawyer',
    hint: "Check their name and bar number against the bar's own roll before you verify them.",
  },
  screens: [
    {
      path: 'verification/:id',
      title: 'Credentials',
      component: lazy(() => import('../../screens/verification/ApplicationScreen')),
    },
  ],
};
