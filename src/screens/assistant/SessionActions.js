import pencil from '@iconify-icons/mdi/pencil-outline';
import trash from '@iconify-icons/mdi/trash-can-outline';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { TEXT_LIMITS } from '../../../common/limits.js';
import { sessionTitleSchema } from '../../../common/schemas/assistant.js';
import { HeaderButton } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { deleteSession, renameSession } from '../../hooks/useAssistant';
import { useForm } from '../../hooks/useForm';
import { askToConfirm } from '../../stores/confirmStore';

function RenameSheet({ session, onClose }) {
  const form = useForm({
    schema: sessionTitleSchema,
    defaults: { title: session.title },
    onSubmit: ({ title }) => renameSession(session.id, title).then(onClose),
  });
  return (
    <Sheet
      title="Rename session"
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save" />}
    >
      <TextField
        form={form}
        name="title"
        label="Title"
        limit={TEXT_LIMITS.sessionTitle}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}

export function SessionActions({ session }) {
  const navigation = useNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const confirmDeletion = () =>
    askToConfirm({
      title: 'Delete this session?',
      message: 'Its questions and answers are erased. Anything saved to Documents stays.',
      confirmLabel: 'Delete',
      isDanger: true,
      onConfirm: () => deleteSession(session.id).then(() => navigation.popToTop()),
    });
  return (
    <>
      <HeaderButton icon={pencil} label="Rename session" onPress={() => setIsRenaming(true)} />
      <HeaderButton icon={trash} label="Delete session" onPress={confirmDeletion} />
      {isRenaming && <RenameSheet session={session} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
