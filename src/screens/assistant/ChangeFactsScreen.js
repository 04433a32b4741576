import { useNavigation } from '@react-navigation/native';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { usableData } from '../../components/QueryView';
import { ask, useAssistantSession } from '../../hooks/useAssistant';
import { DraftTypesScreen } from './DraftTypesScreen';
import { FactsForm } from './FactsForm';

export function ChangeFactsScreen({ id }) {
  const navigation = useNavigation();
  const query = useAssistantSession(id);
  const session = usableData(query);

  async function writeAgain(turn) {
    await ask(id, turn);
    navigation.popTo('assistant/sessions/:id', { id });
  }

  if (!session) {
    return <PlaceholderScreen title="Change facts" query={query} />;
  }
  if (!session.draft) return <DraftTypesScreen />;
  return (
    <FactsForm
      type={session.draft.type}
      given={session.draft.facts}
      draftKey={id}
      note="This writes a fresh draft from these facts. Earlier versions, with your revisions and edits, stay in the session."
      submitLabel="Write it again"
      onAsk={writeAgain}
    />
  );
}
