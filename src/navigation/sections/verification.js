import shieldCheck from '@iconify-icons/mdi/shield-check-outline';
import { deferred } from '../../screens/deferred';

export const verification = {
  label: 'Verification',
  icon: shieldCheck,
  list: {
    path: 'verification',
    title: 'Verification',
    component: deferred('QueueScreen'),
  },
  whenNothingIsOpen: {
    title: 'Choose a lawyer',
    hint: "Check their name and bar number against the bar's own roll before you verify them.",
  },
  screens: [
    {
      path: 'verification/:id',
      title: 'Credentials',
      component: deferred('ApplicationScreen'),
    },
  ],
};
