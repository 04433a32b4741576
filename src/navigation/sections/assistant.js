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
      path: 'assistant/research',
      title: 'Research',
      component: lazy(() => import('../../screens/assistant/NewResearchScreen')),
    },
    {
      path: 'assistant/review',
      title: 'Review',
      component: lazy(() => import('../../screens/assistant/NewReviewScreen')),
    },
    {
      path: 'assistant/draft',
      title: 'Draft',
      component: lazy(() => import('../../screens/assistant/DraftTypesScreen')),
    },
    {
      path: 'assistant/draft/:type',
      title: 'Parties and facts',
      isNested: true,
      component: lazy(() => import('../../screens/assistant/NewDraftScreen')),
    },
    {
      path: 'assistant/sessions/:id',
      title: 'Assistant session',
      component: lazy(() => import('../../screens/assistant/SessionScreen')),
    },
    {
      path: 'assistant/sessions/:id/facts',
      title: 'Change facts',
      isNested: true,
      component: lazy(() => import('../../screens/assistant/ChangeFactsScreen')),
    },
    {
      path: 'assistant/sessions/:id/edit',
      title: 'Edit draft',
      isNested: true,
      component: lazy(() => import('../../screens/assistant/EditAnswerScreen')),
    },
    {
      path: 'cite-check',
      title: 'Cite check',
      component: lazy(() => import('../../screens/citeCheck/CiteCheckScreen')),
    },
    {
      path: 'documents',
      title: 'Documents',
      component: lazy(() => import('../../screens/documents/DocumentsScreen')),
    },
    {
      path: 'documents/:id',
      title: 'Document',
      isNested: true,
      component: lazy(() => import('../../screens/documents/DocumentScreen')),
    },
    {
      path: 'documents/:id/edit',
      title: 'Edit document',
      isNested: true,
      component: lazy(() => import('../../screens/documents/EditDocumentScreen')),
    },
    {
      path: 'library',
      title: 'Library',
      component: lazy(() => import('../../screens/library/LibraryScreen')),
    },
    {
      path: 'library/:id',
      title: 'Authority',
      isNested: true,
      getId: ({ params }) => params.id,
      component: lazy(() => import('../../screens/library/AuthorityScreen')),
    },
  ],
};
