import { DRAFT_TYPES } from '../../../common/draftTypes.js';
import { useStartSession } from '../../hooks/useAssistant';
import { DraftTypesScreen } from './DraftTypesScreen';
import { FactsForm } from './FactsForm';

export function NewDraftScreen({ type }) {
  const start = useStartSession('draft');
  if (!Object.hasOwn(DRAFT_TYPES, type)) return <DraftTypesScreen />;
  return (
    <FactsForm
      key={type}
      type={type}
      draftKey={type}
      note="Fill in what you know. Whatever you leave out becomes a marked blank in the draft."
      submitLabel="Write the draft"
      onAsk={start}
    />
  );
}
