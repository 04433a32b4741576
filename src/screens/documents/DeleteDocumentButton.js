import trash from '@iconify-icons/mdi/trash-can-outline';
import { IconButton } from '../../components/Button';
import { deleteDocument } from '../../hooks/useDocuments';
import { askToConfirm } from '../../stores/confirmStore';

export function DeleteDocumentButton({ document: { id, name }, tone, onDeleted }) {
  const ask = () =>
    askToConfirm({
      title: 'Delete this document?',
      message: `“${name}” will be erased for good. Answers that quote it stay in their sessions.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDanger: true,
      onConfirm: () => deleteDocument(id).then(onDeleted),
    });
  return <IconButton icon={trash} label={`Delete ${name}`} tone={tone} onPress={ask} />;
}
