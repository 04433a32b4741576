import account from '@iconify-icons/mdi/account-outline';
import accounts from '@iconify-icons/mdi/account-multiple-outline';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { Hint, Text } from '../../components/Text';
import { ConflictMatches } from './ConflictMatches';

function OtherParties({ appointment: { otherParties } }) {
  if (!otherParties) return null;
  return (
    <Detail
      icon={accounts}
      label="Other parties"
      value={otherParties.join('\n') || 'There is no other party'}
    />
  );
}

/** What a lawyer weighs before reading the summary. */
export function ConflictCheck({ appointment }) {
  return (
    <Card title="Conflict check" hint="The summary is withheld until you clear these names.">
      <Detail icon={account} label="Client" value={appointment.clientName} />
      <OtherParties appointment={appointment} />
      <ConflictMatches appointment={appointment} />
    </Card>
  );
}

const WITHHELD = {
  client: 'The lawyer sees only the names until they have checked for a conflict of interest.',
  lawyer: 'Withheld until you clear the conflict check.',
};

const NEVER_SENT = {
  client: 'Only you can see this summary.',
  lawyer: 'This request ended before you cleared it, so its summary was never sent to you.',
};

function withholding({ conflictCheck, status }, role) {
  if (conflictCheck === 'cleared')
    return { badge: { label: 'No conflict found', tone: 'success' } };
  if (conflictCheck !== 'pending') return {};
  return status === 'requested'
    ? { badge: { label: 'Withheld', tone: 'warning' }, note: WITHHELD[role] }
    : { badge: { label: 'Never sent' }, note: NEVER_SENT[role] };
}

export function Summary({ appointment, role }) {
  const { badge, note } = withholding(appointment, role);
  if (!appointment.summary && !note) return null;
  return (
    <Card title="Issue summary" gap="sm" accessory={badge && <Badge {...badge} />}>
      {note && <Hint>{note}</Hint>}
      {appointment.summary && <Text selectable>{appointment.summary}</Text>}
      <OtherParties appointment={appointment} />
    </Card>
  );
}
