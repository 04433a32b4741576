import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { LawyerDetails } from '../../components/LawyerDetails';
import { Person } from '../../components/Person';
import { QueryView, usableData } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Hint } from '../../components/Text';
import { useNextInQueue } from '../../components/useNextInQueue';
import { useApplication, useApplications } from '../../hooks/useVerification';
import { CREDENTIAL_LABELS, formatLicences, LAWYER_STATUSES } from '../../utils/lawyers';
import { Decisions } from './Decisions';

const asText = (credential) =>
  Array.isArray(credential) ? formatLicences(credential) || 'None' : credential;

function Credentials({ lawyer }) {
  const held = { ...lawyer, otherLicences: lawyer.licences.slice(1) };
  const changes = lawyer.pendingChanges ?? {};
  return (
    <Card title="To check against the roll">
      {Object.entries(CREDENTIAL_LABELS).map(([field, label]) => (
        <Detail key={field} label={label} value={asText(changes[field] ?? held[field])}>
          {field in changes && <Hint tone="warning">{`Changed from ${asText(held[field])}`}</Hint>}
        </Detail>
      ))}
      {lawyer.sameBarNumber.length > 0 && (
        <Banner tone="warning" title="This bar number is also given by">
          {lawyer.sameBarNumber.map(({ id, displayName, jurisdiction, status }) => (
            <Button
              key={id + jurisdiction}
              kind="plain"
              label={`${displayName}, ${jurisdiction} (${LAWYER_STATUSES[status].label})`}
              to={`/verification/${id}`}
            />
          ))}
        </Banner>
      )}
    </Card>
  );
}

export function ApplicationScreen({ id }) {
  const application = useApplication(id);
  const shown = usableData(application);
  const next = useNextInQueue({
    id,
    isWaiting: shown?.status === 'pending_verification' || Boolean(shown?.pendingChanges),
    queue: useApplications({ status: 'pending_verification', q: '' }),
    path: '/verification',
  });
  const footer = shown && (
    <>
      <Decisions lawyer={shown} />
      {next}
    </>
  );
  return (
    <Screen title="Credentials" footer={footer}>
      <QueryView query={application}>
        {(lawyer) => (
          <>
            <Card>
              <Person name={lawyer.displayName} photoUrl={lawyer.photoUrl} isLarge>
                <Hint selectable>{lawyer.email}</Hint>
                <Badge {...LAWYER_STATUSES[lawyer.status]} />
              </Person>
              {lawyer.statusReason && <Detail label="Reason given" value={lawyer.statusReason} />}
            </Card>
            <Credentials lawyer={lawyer} />
            <LawyerDetails lawyer={lawyer} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
