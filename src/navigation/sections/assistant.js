import textSearch from '@iconify-icons/mdi/text-box-search-outline';
import { deferred } from '../../screens/deferred';

export const assistant = {
  label: 'Assistant',
  icon: textSearch,
  list: {
    path: 'assistant',
    title: 'Assistant',
    component: deferred('AssistantScreen'),
  },
  whenNothingIsOpen: {
    title: 'Research, review and draft',
    hint: 'Citations and quotations in every answer are checked against the source text, by code and not by the model.',
  },
  screens: [
    {
      path: 'assistant/research',
      title: 'Research',
      component: deferred('NewResearchScreen'),
    },
    {
      path: 'assistant/review',
      title: 'Review',
      component: deferred('NewReviewScreen'),
    },
    {
      path: 'assistant/draft',
      title: 'Draft',
      component: deferred('DraftTypesScreen'),
    },
    {
      path: 'assistant/draft/:type',
      title: 'Parties and facts',
      isNested: true,
      component: deferred('NewDraftScreen'),
    },
    {
      path: 'assistant/sessions/:id',
      title: 'Assistant session',
      component: deferred('SessionScreen'),
    },
    {
      path: 'assistant/sessions/:id/facts',
      title: 'Change facts',
      isNested: true,
      component: deferred('ChangeFactsScreen'),
    },
    {
      path: 'assistant/sessions/:id/edit',
      title: 'Edit draft',
      isNested: true,
      component: deferred('EditAnswerScreen'),
    },
    {
      path: 'cite-check',
      title: 'Cite check',
      component: deferred('CiteCheckScreen'),
    },
    {
      path: 'documents',
      title: 'Documents',
      component: deferred('DocumentsScreen'),
    },
    {
      path: 'documents/:id',
      title: 'Document',
      isNested: true,
      component: deferred('DocumentScreen'),
    },
    {
      path: 'documents/:id/edit',
      title: 'Edit document',
      isNested: true,
      component: deferred('EditDocumentScreen'),
    },
    {
      path: 'library',
      title: 'Library',
      component: deferred('LibraryScreen'),
    },
    {
      path: 'library/:id',
      title: 'Authority',
      isNested: true,
      getId: ({ params }) => params.id,
      component: deferred('AuthorityScreen'),
    },
  ],
};
