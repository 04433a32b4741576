import magnify from '@iconify-icons/mdi/magnify';
import { deferred } from '../../screens/deferred';
import { FindScreen } from '../../screens/find/FindScreen';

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
      component: deferred('SavedScreen'),
    },
    {
      path: 'compare',
      title: 'Compare lawyers',
      roles: ['client'],
      isNested: true,
      component: deferred('CompareScreen'),
    },
    {
      path: 'lawyers/:id',
      title: 'Lawyer profile',
      component: deferred('LawyerScreen'),
    },
    {
      path: 'lawyers/:id/book',
      title: 'Book a consultation',
      roles: ['client'],
      isNested: true,
      component: deferred('BookScreen'),
    },
  ],
};
