import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useStartSession } from '../../hooks/useAssistant';
import { QuestionBox } from './QuestionBox';
import { MODES } from './modes';

export function NewResearchScreen() {
  const start = useStartSession('research');
  const { label, icon, hint } = MODES.research;
  return (
    <Screen
      title={label}
      footer={<QuestionBox mode="research" draftKey="research" onAsk={(text) => start({ text })} />}
    >
      <EmptyState icon={icon} title="What do you need to know?" hint={hint} />
    </Screen>
  );
}
