import shieldCheck from '@iconify-icons/mdi/shield-check-outline';
import { useState } from 'react';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Person } from '../../components/Person';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Segments } from '../../components/Segments';
import { Hint } from '../../components/Text';
import { useSettled } from '../../hooks/useSettled';
import { useApplications } from '../../hooks/useVerification';
import { formatAgo } from '../../utils/dates';
import { LAWYER_STATUSES } from '../../utils/lawyers';

const STATUS_OPTIONS = Object.entries(LAWYER_STATUSES).map(([value, { label }]) => ({
  value,
  label,
}));

function ApplicationCard({ lawyer }) {
  return (
    <ListCard to={`/verification/${lawyer.id}`}>
      <Person name={lawyer.displayName} photoUrl={lawyer.photoUrl}>
        <Hint>{`${lawyer.jurisdiction} · ${lawyer.barNumber}`}</Hint>
        {lawyer.waitingSince && <Hint>{`Submitted ${formatAgo(lawyer.waitingSince)}`}</Hint>}
        {lawyer.pendingChanges && <Badge tone="info" label="Changed credentials" />}
        {lawyer.sameBarNumber.length > 0 && (
          <Badge tone="error" label="Bar number already in use" />
        )}
      </Person>
    </ListCard>
  );
}

export function QueueScreen() {
  const [status, setStatus] = useState('pending_verification');
  const [typed, setTyped] = useState('');
  const q = useSettled(typed).trim();
  const applications = useApplications({ status, q });
  return (
    <Screen title="Verification" scrolls={false}>
      <PagedList
        query={applications}
        header={
          <>
            <SearchBox label="Name, e-mail or bar number" value={typed} onChange={setTyped} />
            <Segments label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          </>
        }
        renderItem={(lawyer) => <ApplicationCard lawyer={lawyer} />}
        empty={{
          icon: shieldCheck,
          title: `No ${LAWYER_STATUSES[status].label.toLowerCase()} lawyers${q && ' match'}`,
          hint: q
            ? 'Try another list or fewer words. A bar number must be typed in full.'
            : 'New lawyers and changed credentials appear under Waiting, oldest first.',
        }}
      />
    </Screen>
  );
}
