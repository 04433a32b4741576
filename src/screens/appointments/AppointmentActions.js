import { useState } from 'react';
import { isWithheld } from '../../../common/appointments.js';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useAction } from '../../hooks/useAction';
import { actOnAppointment } from '../../hooks/useAppointments';
import { askToConfirm } from '../../stores/confirmStore';
import { showToast } from '../../utils/toast';
import { ReviewSheet } from './ReviewSheet';
import { cancellationWarning } from './wording';

const FOOTER_BUTTONS = 2;

/** In the order shown, ending with the main one. One with a `question` asks before it acts. */
const ACTIONS = {
  cancel: {
    label: 'Cancel appointment',
    kind: 'caution',
    done: 'Appointment cancelled.',
    body: ({ isRefundable, priceCents }) => ({ onlyIfRefunded: isRefundable && priceCents > 0 }),
    question: (appointment, role) => ({
      title: 'Cancel this appointment?',
      message: cancellationWarning(appointment, role),
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
    }),
  },
  decline: {
    label: (request) => (isWithheld(request) ? 'Decline for another reason' : 'Decline'),
    kind: 'caution',
    done: 'Request declined.',
    question: () => ({
      title: 'Decline this request?',
      message: 'The client will not be charged, and the time opens again.',
      confirmLabel: 'Decline request',
    }),
  },
  'decline-conflict': {
    label: 'I have a conflict',
    kind: 'caution',
    done: 'Request declined.',
    question: () => ({
      title: 'Decline for a conflict?',
      message:
        'The client is not charged, and is told that their summary never reached you. They are not told who or what matched.',
      confirmLabel: 'Decline request',
    }),
  },
  clear: {
    label: 'No conflict',
    done: 'Conflict check cleared.',
    question: () => ({
      title: 'Clear and read the summary?',
      message:
        'This cannot be undone. It opens your conversation with the client, and you can then accept or decline.',
      confirmLabel: 'Clear and read',
      isDanger: false,
    }),
  },
  'no-show': {
    label: 'Mark no-show',
    kind: 'secondary',
    done: 'Marked as a no-show.',
    question: () => ({
      title: 'The client did not attend?',
      message: 'Any fee is not refunded. The client has 3 days from the end to dispute this.',
      confirmLabel: 'Record no-show',
    }),
  },
  dispute: {
    label: "The lawyer didn't attend",
    kind: 'secondary',
    done: 'Sent to a moderator.',
    question: () => ({
      title: 'Report a missed consultation?',
      message:
        'Your payment is kept from the lawyer until a moderator decides whether to refund it.',
      confirmLabel: 'Report it',
    }),
  },
  accept: { label: 'Accept', done: 'Appointment confirmed.' },
  complete: { label: 'Mark completed', done: 'Marked as completed.' },
};

const answer = { kind: 'secondary', body: ({ proposal }) => ({ startAt: proposal.startAt }) };

/** These are shown with the proposal that they answer. */
const MOVE_ACTIONS = {
  'withdraw-move': { ...answer, label: 'Withdraw proposal', done: 'Proposal withdrawn.' },
  'decline-move': { ...answer, label: 'Keep the time', done: 'The time stays as it is.' },
  'accept-move': { ...answer, kind: 'primary', label: 'Move it', done: 'Appointment moved.' },
};

export function ActionButton({ name, appointment, role }) {
  const { label, kind, done, body, question } = ACTIONS[name] ?? MOVE_ACTIONS[name];
  const perform = () =>
    actOnAppointment(appointment, name, body?.(appointment)).then(() => showToast(done));
  const action = useAction(perform);
  const ask = () =>
    askToConfirm({ isDanger: true, ...question(appointment, role), onConfirm: perform });
  return (
    <Button
      grow
      needsNetwork
      label={typeof label === 'function' ? label(appointment) : label}
      kind={kind}
      isBusy={action.isBusy}
      onPress={question ? ask : action.run}
    />
  );
}

/** The names of the `main` actions, for the footer, and of the `rest`. */
export function offeredActions({ actions }) {
  const names = [...Object.keys(ACTIONS), 'review'].filter((name) => actions.includes(name));
  return { main: names.slice(-FOOTER_BUTTONS), rest: names.slice(0, -FOOTER_BUTTONS) };
}

export function AppointmentActions({ names, appointment, role }) {
  const [isReviewing, setIsReviewing] = useState(false);
  const isOffered = (name) => names.includes(name);
  return (
    <Row wrap>
      {Object.keys(ACTIONS)
        .filter(isOffered)
        .map((name) => (
          <ActionButton key={name} name={name} appointment={appointment} role={role} />
        ))}
      {isOffered('review') && (
        <Button grow needsNetwork label="Leave review" onPress={() => setIsReviewing(true)} />
      )}
      {isReviewing && (
        <ReviewSheet appointment={appointment} onClose={() => setIsReviewing(false)} />
      )}
    </Row>
  );
}
