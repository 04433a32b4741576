import { TEXT_LIMITS } from '../../../common/limits.js';
import { reviewSchema } from '../../../common/schemas/appointments.js';
import { CheckboxField, Field, TextField } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { StarPicker } from '../../components/Rating';
import { Sheet } from '../../components/Sheet';
import { actOnAppointment } from '../../hooks/useAppointments';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../utils/toast';

export function ReviewSheet({ appointment, onClose }) {
  const form = useForm({
    schema: reviewSchema,
    defaults: { stars: 0, text: '', showName: false },
    draftKey: `review:${appointment.id}`,
    async onSubmit(review) {
      await actOnAppointment(appointment, 'review', review);
      showToast('Thank you. Your review is posted.');
      onClose();
    },
  });
  return (
    <Sheet
      title={`Review ${appointment.lawyerName}`}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Post review" />}
    >
      <Field form={form} name="stars" label="Your rating">
        {({ value, onChange }) => (
          <StarPicker label="Your rating" value={value} onChange={onChange} />
        )}
      </Field>
      <TextField
        form={form}
        name="text"
        label="What was it like? (optional)"
        hint="Reviews are public. Leave out the details of your case."
        limit={TEXT_LIMITS.review}
        multiline
      />
      <CheckboxField
        form={form}
        name="showName"
        label="Show my name"
        hint={'Otherwise it reads "Verified client".'}
      />
    </Sheet>
  );
}
