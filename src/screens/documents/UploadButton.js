import uploadIcon from '@iconify-icons/mdi/upload';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';

/** The button of a `useDocumentUpload`, with any failure below it. */
export function UploadButton({ upload: { choose, sending, isBusy, error }, ...props }) {
  return (
    <>
      <Button
        label={sending ? `Reading ${sending.name}` : 'Upload a PDF or DOCX'}
        icon={uploadIcon}
        needsNetwork
        isBusy={isBusy}
        onPress={choose}
        {...props}
      />
      <ErrorBanner error={error} />
    </>
  );
}
