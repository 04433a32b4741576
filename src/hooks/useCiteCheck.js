import { useState } from 'react';
import { citeCheckSchema } from '../../common/schemas/citeCheck.js';
import { MINUTE } from '../../common/time.js';
import { api } from '../services/api';
import { useDocumentUpload } from './useDocuments';
import { useForm } from './useForm';

const ENDING_LENGTH = 40;

/** A brief, pasted into `form` or uploaded. `result` is `{text, citations, document}` once checked. */
export function useCiteCheck() {
  const [checked, setChecked] = useState(null);
  const [uploaded, setUploaded] = useState(null);

  const form = useForm({
    schema: citeCheckSchema,
    defaults: { text: '' },
    draftKey: 'citeCheck',
    async onSubmit({ text }) {
      const { items } = await api.post('/library/cite-check', { text }, { timeout: 2 * MINUTE });
      setChecked({ text, citations: items });
    },
  });

  const upload = useDocumentUpload((document) => {
    setUploaded(document);
    form.setValue('text', document.text);
    form.submit();
  });

  function startOver() {
    form.reset({ text: '' });
    setUploaded(null);
    setChecked(null);
  }

  // A file's notices outlast an edit, but not a text that is pasted in its place.
  const isFromFile = uploaded && checked?.text.endsWith(uploaded.text.slice(-ENDING_LENGTH));
  const result = checked && { ...checked, document: isFromFile ? uploaded : null };
  return { form, upload, result, edit: () => setChecked(null), startOver };
}
