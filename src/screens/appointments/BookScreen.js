import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { answerDeadline, APPOINTMENT_MODES, refundDeadline } from '../../../common/appointments.js';
import { TEXT_LIMITS } from '../../../common/limits.js';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { OpenTimes } from '../../components/OpenTimes';
import { Person } from '../../components/Person';
import { QueryView, usableData } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Hint, Text } from '../../components/Text';
import { ChoiceField, Field, TextField } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useUser } from '../../hooks/useAccount';
import { useLawyer } from '../../hooks/useLawyers';
import { formatDateTime, formatDay, formatTimeRange } from '../../utils/dates';
import { formatFee, formatPrice } from '../../utils/lawyers';
import { ActionButton } from './AppointmentActions';
import { CheckoutPrompt } from './CheckoutPrompt';
import { PartyFields } from './PartyFields';
import { useBookingForm } from './useBookingForm';
import { MODES } from './wording';

const MODE_OPTIONS = APPOINTMENT_MODES.map((value) => ({ value, ...MODES[value] }));

const modeHint = (mode, { officeAddress, city }) =>
  ({
    video: 'You join the call from the appointment.',
    phone: 'The lawyer calls you.',
    in_person: officeAddress
      ? `At ${officeAddress}`
      : `In ${city}. The lawyer has not listed an office address.`,
  })[mode];

function Matter({ form, lawyer }) {
  const mode = useWatch({ control: form.control, name: 'mode' });
  return (
    <Card title="Your consultation">
      <ChoiceField
        form={form}
        name="mode"
        label="How to meet"
        hint={modeHint(mode, lawyer)}
        options={MODE_OPTIONS}
      />
      {mode === 'phone' && (
        <TextField
          form={form}
          name="phone"
          label="Your phone number"
          inputMode="tel"
          autoComplete="tel"
        />
      )}
      <TextField
        form={form}
        name="summary"
        label="What do you need help with?"
        hint={
          lawyer.checksConflicts
            ? 'Withheld until this lawyer finds no conflict.'
            : 'Shown only to this lawyer.'
        }
        limit={TEXT_LIMITS.summary}
        multiline
      />
    </Card>
  );
}

function RefundTerms({ slot, zone }) {
  const [now] = useState(Date.now);
  const deadline = refundDeadline(slot);
  if (deadline <= now) {
    return (
      <Banner
        tone="warning"
        message="This time is under 24 hours away. Once the lawyer accepts, it is non-refundable if you cancel."
      />
    );
  }
  const terms = `Cancel by ${formatDateTime(deadline, zone)} for a full refund. After that, an accepted booking is non-refundable.`;
  return deadline < answerDeadline(now, slot.startAt) ? (
    <Banner tone="warning" message={terms} />
  ) : (
    <Hint>{terms}</Hint>
  );
}

function Total({ slot }) {
  const { currency, timeZone } = useUser();
  return (
    <Card
      title="Total"
      gap="sm"
      accessory={<Text variant="subheading">{formatPrice({ ...slot, currency })}</Text>}
    >
      <Text>{`${formatDay(slot.startAt, timeZone)}\n${formatTimeRange(slot, timeZone)}`}</Text>
      {slot.priceCents > 0 && (
        <Hint>The amount is held now, and charged only if the lawyer accepts.</Hint>
      )}
    </Card>
  );
}

function PayFooter({ booking: { form, slot, appointment, stage } }) {
  const { currency, timeZone } = useUser();
  if (stage === 'paying') {
    return (
      <>
        <CheckoutPrompt appointment={appointment} />
        <Row>
          <ActionButton name="cancel" appointment={appointment} role="client" />
        </Row>
      </>
    );
  }
  const costsMoney = slot?.priceCents > 0;
  return (
    <>
      {stage === 'failed' && (
        <Banner
          tone="error"
          message="The payment did not go through, and you were not charged. Try again."
        />
      )}
      {costsMoney && <RefundTerms key={slot.startAt} slot={slot} zone={timeZone} />}
      <SubmitButton
        form={form}
        label={
          costsMoney
            ? `Pay ${formatPrice({ ...slot, currency })} and request`
            : 'Request appointment'
        }
      />
    </>
  );
}

export function BookScreen({ id, startAt, insteadOf }) {
  const profile = useLawyer(id);
  const booking = useBookingForm(id, {
    offeredStart: startAt,
    insteadOf,
    checksConflicts: profile.data?.checksConflicts,
  });
  const { form, slots, stage } = booking;
  const slot = stage === 'paying' ? booking.appointment : booking.slot;
  return (
    <Screen title="Book" footer={usableData(profile) && <PayFooter booking={booking} />}>
      <QueryView query={profile}>
        {(lawyer) => (
          <>
            <Card>
              <Person name={lawyer.displayName} photoUrl={lawyer.photoUrl}>
                <Hint>{formatFee(lawyer)}</Hint>
              </Person>
            </Card>
            {stage !== 'paying' && (
              <>
                <Card title="Choose a time">
                  <Field form={form} name="startAt" revealsError>
                    {({ inputProps, ...control }) => <OpenTimes query={slots} {...control} />}
                  </Field>
                </Card>
                {lawyer.checksConflicts && <PartyFields form={form} />}
                <Matter form={form} lawyer={lawyer} />
              </>
            )}
            {slot && <Total slot={slot} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
