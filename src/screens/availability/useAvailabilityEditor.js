import { useState } from 'react';
import { availabilitySchema, slotMinutes } from '../../../common/schemas/availability.js';
import { useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { saveAvailability } from '../../hooks/usePractice';
import { useUnsavedWarning } from '../../hooks/useUnsavedWarning';
import { inZone } from '../../utils/dates';
import { showToast } from '../../utils/toast';
import { readMinutes } from '../../utils/typedFields';
import { rulesFromWeek, weekFromRules } from './weeklyHours';

/** The saved availability with the unsaved edits laid over it. Faults show after a try to save. */
export function useAvailabilityEditor(saved) {
  const { consultMinutes } = useUser().lawyerProfile;
  const [today] = useState(() => inZone(Date.now(), saved.timeZone).toISODate());
  const [edits, setEdits] = useState(null);
  const [showsFaults, setShowsFaults] = useState(false);
  useUnsavedWarning(edits !== null);

  const values = {
    week: weekFromRules(saved.rules),
    minutes: String(consultMinutes),
    blockedDates: saved.blockedDates.filter((date) => date >= today),
    ...edits,
  };
  const length = slotMinutes.safeParse(readMinutes(values.minutes));
  const rules = rulesFromWeek(values.week, length.data ?? consultMinutes);
  const { data, error } = availabilitySchema.safeParse({
    rules,
    blockedDates: values.blockedDates,
  });
  const schedule = data && length.success ? { ...data, timeZone: saved.timeZone } : null;

  function errorAt(weekday, position) {
    const index = rules.findIndex((rule) => rule.weekday === weekday && rule.position === position);
    return showsFaults
      ? error?.issues.find(({ path }) => path[0] === 'rules' && path[1] === index)?.message
      : undefined;
  }

  const save = useAction(
    async () => {
      setShowsFaults(!schedule);
      if (!schedule) return;
      await saveAvailability(data);
      setEdits(null);
      showToast('Availability saved.');
    },
    { showsOwnError: true },
  );

  return {
    ...values,
    schedule,
    errorAt,
    minutesError: showsFaults ? length.error?.issues[0].message : undefined,
    saveError:
      showsFaults && !schedule
        ? { message: 'Not saved yet. Correct the marked hours.' }
        : save.error,
    save,
    edit: (changes) => setEdits((earlier) => ({ ...earlier, ...changes })),
  };
}
