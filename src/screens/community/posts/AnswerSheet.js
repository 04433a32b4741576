import { TEXT_LIMITS } from '../../../../common/limits.js';
import { answerSchema } from '../../../../common/schemas/community.js';
import { TextField } from '../../../components/form/Field';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useForm } from '../../../hooks/useForm';
import { saveAnswer } from '../../../hooks/useForum';
import { showToast } from '../../../utils/toast';
import { POST_TYPES } from '../wording';

/** Writes an answer to `post`, or edits `answer`. */
export function AnswerSheet({ post, answer, onClose }) {
  const { answer: noun, write } = POST_TYPES[post.type];
  const form = useForm({
    schema: answerSchema,
    defaults: { body: answer?.body ?? '' },
    draftKey: `answer:${answer?.id ?? post.id}`,
    async onSubmit(fields) {
      await saveAnswer(post, answer?.id, fields);
      showToast(`Your ${noun} is ${answer ? 'saved' : 'posted'}.`);
      onClose();
    },
  });
  const signature = post.isMine && post.isAnonymous ? 'without' : 'under';
  return (
    <Sheet
      title={answer ? `Edit your ${noun}` : write}
      onClose={onClose}
      footer={<SubmitButton form={form} label={answer ? 'Save changes' : `Post ${noun}`} />}
    >
      <Text tone="secondary">{post.title}</Text>
      <TextField
        form={form}
        name="body"
        label={`Your ${noun}`}
        hint={`Every member can read it, ${signature} your name.`}
        limit={TEXT_LIMITS.postBody}
        multiline
        rows={8}
      />
    </Sheet>
  );
}
