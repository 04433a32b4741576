import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { editedDraftSchema } from '../../../common/schemas/assistant.js';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Hint } from '../../components/Text';
import { TextField } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { currentDraftIn, editDraft, useTurns } from '../../hooks/useAssistant';
import { useForm } from '../../hooks/useForm';

function Editor({ draft }) {
  const navigation = useNavigation();
  const form = useForm({
    schema: editedDraftSchema,
    defaults: { content: draft.content },
    draftKey: `answer:${draft.id}`,
    async onSubmit({ content }) {
      await editDraft(draft.id, content);
      navigation.popTo('assistant/sessions/:id', { id: draft.sessionId });
    },
  });
  return (
    <Screen title="Edit draft" footer={<SubmitButton form={form} label="Save changes" />}>
      <TextField
        form={form}
        name="content"
        label="Draft"
        hint="Saving checks the citations again, and uses no turn."
        multiline
        style={styles.text}
      />
    </Screen>
  );
}

export function EditAnswerScreen({ id }) {
  const turns = useTurns(id);
  const draft = currentDraftIn(turns.items);
  if (draft) return <Editor key={draft.id} draft={draft} />;
  return (
    <Screen title="Edit draft">
      <QueryView query={turns}>{() => <Hint>This session has no draft yet.</Hint>}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 480 } });
