import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { bookingSchema } from '../../../common/schemas/appointments.js';
import { refreshBookings } from '../../hooks/useAppointments';
import { useBooking } from '../../hooks/useBooking';
import { useForm } from '../../hooks/useForm';
import { useSlots } from '../../hooks/useLawyers';
import { saveDraft } from '../../stores/draftStore';
import { showToast } from '../../utils/toast';

/** Book's form, its slots and its payment. What was typed is kept until the payment is held. */
export function useBookingForm(lawyerId, offeredStart) {
  const draftKey = `booking:${lawyerId}`;
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const slots = useSlots(lawyerId);
  const { book, appointment, stage } = useBooking();
  const slotAt = (startAt) => slots.data?.items.find((slot) => slot.startAt === startAt);

  const form = useForm({
    schema: bookingSchema,
    defaults: { lawyerId, startAt: '', mode: 'video', summary: '', phone: '' },
    draftKey,
    keepsDraft: true,
    onSubmit: (booking) => book({ ...booking, priceCents: slotAt(booking.startAt)?.priceCents }),
  });
  const { control, setValue } = form;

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
