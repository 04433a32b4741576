import { useWindowDimensions } from 'react-native';
import { MAX_DOCUMENT_CHARACTERS } from '../../../common/documents.js';
import { documentChangesSchema } from '../../../common/schemas/documents.js';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { changeDocument, useDocument } from '../../hooks/useDocuments';
import { useForm } from '../../hooks/useForm';
import { useUnsavedWarning } from '../../hooks/useUnsavedWarning';
import { showToast } from '../../utils/toast';

function Editor({ document: { id, kind, name, text } }) {
  const { height } = useWindowDimensions();
  const isDraft = kind === 'draft';
  const form = useForm({
    schema: documentChangesSchema,
    defaults: isDraft ? { name, text } : { name },
    async onSubmit(changes, { getValues, reset }) {
      const saved = getValues();
      await changeDocument(id, changes);
      // Whatever was typed during the save stays, as an unsaved change.
      reset(saved, { keepValues: true });
      showToast('Saved');
    },
  });
  useUnsavedWarning(form.formState.isDirty);

  return (
    <Screen
      title={isDraft ? 'Edit draft' : 'Rename'}
      footer={<SubmitButton form={form} label="Save" />}
    >
      <TextField form={form} name="name" label="Name" />
      {isDraft && (
        <TextField
          form={form}
          name="text"
          label="Text"
          limit={MAX_DOCUMENT_CHARACTERS}
          multiline
          style={{ height: height / 2 }}
        />
      )}
    </Screen>
  );
}

export function EditDocumentScreen({ id }) {
  const query = useDocument(id);
  // The editor outlasts a failed refresh, so that nothing typed is lost.
  if (query.data) return <Editor document={query.data} />;
  return <PlaceholderScreen title="Edit" query={query} />;
}
