import clock from '@iconify-icons/mdi/clock-outline';
import { useUser } from '../hooks/useAccount';
import { CREDENTIAL_LABELS } from '../utils/lawyers';
import { Banner } from './Banner';
import { Button } from './Button';

const EDIT_PROFILE = { label: 'Correct and resubmit', to: '/me/profile' };
const SET_HOURS = { label: 'Set your hours', to: '/me/availability' };

function standingOf({ status, statusReason, pendingChanges, hasHours }) {
  if (status === 'pending_verification') {
    return {
      tone: 'warning',
      icon: clock,
      title: 'Waiting for verification',
      message:
        'A moderator is checking your bar number. Clients can find and book you once that is done.',
      action: !hasHours && SET_HOURS,
    };
  }
  if (status === 'rejected') {
    return {
      tone: 'error',
      title: 'Your profile was not verified',
      message: statusReason,
      action: EDIT_PROFILE,
    };
  }
  if (status === 'suspended') {
    return {
      tone: 'error',
      title: 'Your profile is suspended',
      message: `${statusReason}\n\nClients cannot find or book you, and your future appointments were cancelled and refunded. To be reinstated, contact the association that runs this service.`,
    };
  }
  if (pendingChanges) {
    const fields = Object.keys(pendingChanges).map((field) =>
      CREDENTIAL_LABELS[field].toLowerCase(),
    );
    return {
      icon: clock,
      title: 'Changes waiting for approval',
      message: `Clients see your previous ${fields.join(' and ')} until a moderator approves.`,
    };
  }
  if (statusReason) {
    return {
      tone: 'warning',
      title: 'Your changes were not approved',
      message: statusReason,
      action: EDIT_PROFILE,
    };
  }
  if (!hasHours) {
    return {
      tone: 'success',
      title: 'You are verified',
      message: 'Clients can book you once you have weekly hours.',
      action: SET_HOURS,
    };
  }
  return null;
}

/** Where the signed-in lawyer stands and what to do next. It draws nothing when all is well. */
export function LawyerStanding() {
  const { lawyerProfile } = useUser();
  const standing = lawyerProfile && standingOf(lawyerProfile);
  if (!standing) return null;
  const { action, ...banner } = standing;
  return <Banner {...banner}>{action && <Button kind="plain" {...action} />}</Banner>;
}
