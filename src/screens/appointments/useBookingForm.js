import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { refreshBookings, useAppointment } from '../../hooks/useAppointments';
import { useBooking } from '../../hooks/useBooking';
import { useForm } from '../../hooks/useForm';
import { useSlots } from '../../hooks/useLawyers';
import { saveDraft } from '../../stores/draftStore';
import { showToast } from '../../utils/toast';
import { bookingFormSchema, matterValues } from './bookingValues';

/** Fills the form from an appointment that fell through, unless a summary is typed already. */
function useCarriedMatter({ getValues, setValue }, appointmentId) {
  const { data: earlier } = useAppointment(appointmentId);
  useEffect(() => {
    if (!earlier || getValues('summary').trim()) return;
    for (const [name, value] of Object.entries(matterValues(earlier))) setValue(name, value);
  }, [earlier, getValues, setValue]);
}

/** Book's form, its slots and its payment. What was typed is kept until the payment is held. */
export function useBookingForm(lawyerId, { offeredStart, insteadOf, checksConflicts }) {
  const draftKey = `booking:${lawyerId}`;
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const slots = useSlots(lawyerId);
  const { book, appointment, stage } = useBooking();
  const slotAt = (startAt) => slots.data?.items.find((slot) => slot.startAt === startAt);

  const form = useForm({
    schema: bookingFormSchema(checksConflicts),
    defaults: { lawyerId, startAt: '', ...matterValues() },
    draftKey,
    keepsDraft: true,
    onSubmit: (booking) => book({ ...booking, priceCents: slotAt(booking.startAt)?.priceCents }),
  });
  const { control, setValue } = form;
  useCarriedMatter(form, insteadOf);

  useEffect(() => {
    if (offeredStart) setValue('startAt', offeredStart);
  }, [offeredStart, setValue]);

  useEffect(() => {
    if (stage === 'failed') refreshBookings();
    if (stage !== 'requested') return;
    saveDraft(draftKey, undefined);
    showToast('Request sent.');
    navigation.popToTop();
    linkTo(`/appointments/${appointment.id}`);
  }, [stage, appointment?.id, draftKey, navigation, linkTo]);

  return { form, slots, slot: slotAt(useWatch({ control, name: 'startAt' })), appointment, stage };
}
