import { useState } from 'react';
import { fitsSchedule, openSlots } from '../../../common/slots.js';
import { pluralise } from '../../../common/text.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SlotPicker } from '../../components/SlotPicker';
import { Text } from '../../components/Text';
import { formatDateTime } from '../../utils/dates';

export function Clashes({ schedule, booked }) {
  const clashes = booked.filter((appointment) => !fitsSchedule(schedule, appointment));
  if (clashes.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`${pluralise(clashes.length, 'booking')} outside these hours`}
      message="Saving cancels nothing. Open a booking if you cannot keep it."
    >
      {clashes.map(({ id, startAt }) => (
        <Button
          key={id}
          kind="plain"
          label={formatDateTime(startAt, schedule.timeZone)}
          to={`/appointments/${id}`}
        />
      ))}
    </Banner>
  );
}

/** `schedule` is null while the hours have a fault. */
export function SchedulePreview({ schedule, booked }) {
  const [now] = useState(Date.now);
  const [chosen, setChosen] = useState(null);
  const slots = schedule
    ? openSlots(schedule, booked, now).map(({ start }) => ({ startAt: start }))
    : [];
  return (
    <Card
      title="What clients will see"
      hint="The next 14 days. Each client sees them in their own time zone."
    >
      {slots.length > 0 ? (
        <SlotPicker slots={slots} zone={schedule.timeZone} value={chosen} onChange={setChosen} />
      ) : (
        <Text tone="secondary">
          {schedule ? 'No open times yet.' : 'Correct the hours above to see them here.'}
        </Text>
      )}
    </Card>
  );
}
