import { ErrorBanner } from '../Banner';
import { Button } from '../Button';

/** Submits `form`, and shows above itself any failure that belongs to no field. */
export function SubmitButton({ form, ...props }) {
  return (
    <>
      <ErrorBanner error={form.submitError} />
      <Button needsNetwork isBusy={form.isSubmitting} onPress={form.submit} {...props} />
    </>
  );
}
