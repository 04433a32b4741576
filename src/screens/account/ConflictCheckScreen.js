import eyeOff from '@iconify-icons/mdi/eye-off-outline';
import accounts from '@iconify-icons/mdi/account-multiple-outline';
import accountSearch from '@iconify-icons/mdi/account-search-outline';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Detail } from '../../components/Detail';
import { Screen } from '../../components/Screen';
import { useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { switchConflictCheck } from '../../hooks/usePractice';

export function ConflictCheckScreen() {
  const { checksConflicts } = useUser().lawyerProfile;
  const flip = useAction(switchConflictCheck, { done: 'Saved.' });
  return (
    <Screen title="Conflict check">
      <Card
        title="Names before the story"
        hint="Reading a prospective client's story can bar you from acting for the other side (ABA Model Rule 1.18)."
      >
        <Checkbox
          label="Check for conflicts first"
          hint="Applies to new requests."
          value={checksConflicts}
          onChange={flip.run}
        />
      </Card>
      <Card title="How it works">
        <Detail
          icon={accounts}
          label="The client books"
          value="They name the other parties. Their summary is withheld from you."
        />
        <Detail
          icon={accountSearch}
          label="You check the names"
          value="You see matches among your own clients here, and the parties they named."
        />
        <Detail
          icon={eyeOff}
          label="You clear or decline"
          value="Clearing shows the summary and opens the conversation. If you decline, it is never sent, and the client learns nothing of any match."
        />
      </Card>
    </Screen>
  );
}
