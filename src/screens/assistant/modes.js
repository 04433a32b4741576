import fileEdit from '@iconify-icons/mdi/file-document-edit-outline';
import fileSearch from '@iconify-icons/mdi/file-search-outline';
import gavel from '@iconify-icons/mdi/gavel';

export const MODES = {
  research: {
    label: 'Research',
    icon: gavel,
    prompt: 'Ask about case law or statutes',
    hint: 'Ask about case law or statutes. Answers name their sources in the library.',
  },
  review: {
    label: 'Review',
    icon: fileSearch,
    prompt: 'Ask about the document',
    hint: 'Attach a PDF or DOCX and ask about it. Quotations are checked against its text.',
  },
  draft: {
    label: 'Draft',
    icon: fileEdit,
    prompt: 'Ask for a change',
    hint: 'Give the parties and facts of a letter, agreement or memo, and revise it by chat.',
  },
};
