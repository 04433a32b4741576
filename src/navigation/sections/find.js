import magnify from '@iconify-icons/mdi/magnify';
import { lazy } from 'react';
import FindScreen from '../../screens/find/FindScreen';

export const find = {
  label: 'Find',
  icon: magnify,
  list: { path: 'find', title: 'Find a lawyer', component: FindScreen },
  whenNothingIsOpen: {
    title: 'Choose a lawyer',
    hint: 'Their profile, reviews and open times appear here. Every lawyer listed has had their bar number checked.',
  },
  screens: [
    {
      path: 'saved',
      title: 'Saved lawyers',
      roles: ['client'],
      component: lazy(() => import('../../screens/find/SavedScreen')),
    },
    {
      path: 'compare',
      title: 'Compare lawyers',
      roles: ['client'],
      isNested: true,
      component: lazy(() => import('../../screens/find/CompareScreen')),
    },
    {
      path: 'lawyers/:id',
      title: 'Lawyer profile',
      component: lazy(() => import('../../screens/find/LawyerScreen')),
    },
    {
      path: 'lawyers/:id/book',
      title: 'Book a consultation',
      roles: ['client'],
      isNested: true,
      component: lazy(() => import('../../screens/appointments/BookScreen')),
    },
  ],
};
