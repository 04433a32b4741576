import calendarEdit from '@iconify-icons/mdi/calendar-edit-outline';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { proposalSchema } from '../../../common/schemas/appointments.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { OpenTimes } from '../../components/OpenTimes';
import { Sheet } from '../../components/Sheet';
import { Hint, Text } from '../../components/Text';
import { actOnAppointment, useMoveSlots } from '../../hooks/useAppointments';
import { useForm } from '../../hooks/useForm';
import { formatDateTime } from '../../utils/dates';
import { showToast } from '../../utils/toast';
import { moveTerms } from './moveWording';
import { otherParty } from './wording';

const NOTHING_OPEN = {
  client: 'The lawyer has no other time in the next 14 days. Check again soon.',
  lawyer: 'You have no other time in the next 14 days. Add hours under Me, then Availability.',
};

function MoveSheet({ appointment, user, onClose }) {
  const slots = useMoveSlots(appointment.id);
  const slotAt = (startAt) => slots.data?.items.find((slot) => slot.startAt === startAt);
  const form = useForm({
    schema: proposalSchema,
    defaults: { startAt: '' },
    async onSubmit({ startAt }) {
      const refundBy = appointment.priceCents > 0 ? slotAt(startAt)?.refundBy : undefined;
      await actOnAppointment(appointment, 'propose-move', { startAt, refundBy });
      showToast('Proposal sent.');
      onClose();
    },
  });
  const slot = slotAt(useWatch({ control: form.control, name: 'startAt' }));
  const footer = (
    <>
      {slot && (
        <>
          <Text variant="label">{`Move to ${formatDateTime(slot.startAt, user.timeZone)}`}</Text>
          <Banner {...moveTerms(appointment, slot, user)} />
        </>
      )}
      <SubmitButton form={form} label="Send proposal" />
    </>
  );
  return (
    <Sheet title="Propose a new time" onClose={onClose} footer={footer}>
      <Hint>
        {`It stays on ${formatDateTime(appointment.startAt, user.timeZone)} unless ${otherParty(appointment, user.role).name} accepts.`}
      </Hint>
      <Field form={form} name="startAt" revealsError>
        {({ inputProps, ...control }) => (
          <OpenTimes query={slots} emptyHint={NOTHING_OPEN[user.role]} {...control} />
        )}
      </Field>
    </Sheet>
  );
}

/** The button that opens the choice of a new time, where the viewer may propose one. */
export function ProposeMove({ appointment, user, ...button }) {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      {appointment.actions.includes('propose-move') && (
        <Button needsNetwork icon={calendarEdit} onPress={() => setIsChoosing(true)} {...button} />
      )}
      {isChoosing && (
        <MoveSheet appointment={appointment} user={user} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
