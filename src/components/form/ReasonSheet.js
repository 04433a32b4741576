import { TEXT_LIMITS } from '../../../common/limits.js';
import { optionalReasonSchema, reasonSchema } from '../../../common/schemas/fields.js';
import { useForm } from '../../hooks/useForm';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from './Field';
import { SubmitButton } from './SubmitButton';

/** Asks why, passes the reason to `onConfirm`, and closes once that has succeeded. */
export function ReasonSheet({
  title,
  message,
  hint,
  confirmLabel,
  kind = 'danger',
  isOptional = false,
  draftKey,
  onConfirm,
  onClose,
}) {
  const form = useForm({
    schema: isOptional ? optionalReasonSchema : reasonSchema,
    draftKey,
    defaults: { reason: '' },
    async onSubmit({ reason }) {
      await onConfirm(reason);
      onClose();
    },
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SubmitButton form={form} kind={kind} label={confirmLabel} />}
    >
      <Text>{message}</Text>
      <TextField
        form={form}
        name="reason"
        label={isOptional ? 'Reason (optional)' : 'Reason'}
        hint={hint}
        limit={TEXT_LIMITS.reason}
        multiline
      />
    </Sheet>
  );
}
