import { useState } from 'react';
import { Button } from '../../components/Button';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { Row } from '../../components/Layout';
import { decideOnLawyer } from '../../hooks/useVerification';
import { showToast } from '../../utils/toast';

const LISTED = 'Clients will be able to find and book them.';

const VERIFY = { label: 'Verify', status: 'verified', message: LISTED, done: 'Lawyer verified.' };
const REINSTATE = {
  label: 'Reinstate',
  status: 'verified',
  message: LISTED,
  done: 'Lawyer reinstated.',
};
const REJECT = {
  label: 'Reject',
  status: 'rejected',
  message: 'They can correct their profile and submit it again.',
  done: 'Lawyer rejected.',
};
const SUSPEND = {
  label: 'Suspend',
  status: 'suspended',
  message:
    'They leave the directory at once. All their future appointments are cancelled and refunded, which reinstating does not undo.',
  done: 'Lawyer suspended.',
};
const APPROVE_CHANGES = {
  label: 'Approve changes',
  status: 'verified',
  message: 'Clients will see the new details.',
  done: 'Changes approved.',
};
const REJECT_CHANGES = {
  label: 'Reject changes',
  status: 'rejected',
  message: 'They stay verified with their previous details.',
  done: 'Changes rejected.',
};

const decisionsFor = ({ status, pendingChanges }) =>
  ({
    pending_verification: [REJECT, VERIFY],
    rejected: [VERIFY],
    suspended: [REINSTATE],
    verified: pendingChanges ? [SUSPEND, REJECT_CHANGES, APPROVE_CHANGES] : [SUSPEND],
  })[status];

const isInFavour = ({ status }) => status === 'verified';

export function Decisions({ lawyer }) {
  // The lawyer is kept as they were when the button was tapped, so a later change is noticed.
  const [open, setOpen] = useState(null);
  const decide = (reason) =>
    decideOnLawyer(open.lawyer, { status: open.status, reason }).then(() => showToast(open.done));
  return (
    <Row wrap>
      {decisionsFor(lawyer).map((decision) => (
        <Button
          key={decision.label}
          grow
          needsNetwork
          kind={isInFavour(decision) ? 'primary' : 'caution'}
          label={decision.label}
          onPress={() => setOpen({ ...decision, lawyer })}
        />
      ))}
      {open && (
        <ReasonSheet
          title={`${open.label}: ${lawyer.displayName}`}
          message={open.message}
          hint={isInFavour(open) ? 'Kept in the audit log.' : 'The lawyer will see this.'}
          isOptional={isInFavour(open)}
          kind={isInFavour(open) ? 'primary' : 'danger'}
          confirmLabel={open.label}
          draftKey={`decision:${lawyer.id}:${open.label}`}
          onConfirm={decide}
          onClose={() => setOpen(null)}
        />
      )}
    </Row>
  );
}
