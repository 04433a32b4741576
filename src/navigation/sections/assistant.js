import textSearch from '@iconify-icons/mdi/text-box-search-outline';
import { lazy } from 'react';

export const assistant = {
  label: 'Assistant',
  icon: textSearch,
  list: {
    path: 'assistant',
    title: 'Assistant',
    component: lazy(() => import('../../screens/assistant/AssistantScreen')),
  },
  whenNothingIsOpen: {
    title: 'Research, review and draft',
    hint: 'Citations and quotations in every answer are checked against the source text, by code and not by the model.',
  },
  screens: [
    {
      path: 'cite-check',
      title: 'Cite check',
      component: lazy(() => import('../../screens/citeCheck/CiteCheckScreen')),
    },
  ],
};
