import stop from '@iconify-icons/mdi/stop';
import { questionSchema } from '../../../common/schemas/assistant.js';
import { ErrorBanner } from '../../components/Banner';
import { Composer } from '../../components/Composer';
import { Field } from '../../components/form/Field';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { stopAnswer } from '../../hooks/useAssistant';
import { useForm } from '../../hooks/useForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MODES } from './modes';
import { TurnsLeft } from './TurnsLeft';

/** While `answerUnderWay` is being written, the send button stops it instead. */
export function QuestionBox({ mode, draftKey, answerUnderWay, onAsk }) {
  const isOnline = useIsOnline();
  const stopping = useAction(() => stopAnswer(answerUnderWay.id));
  const form = useForm({
    schema: questionSchema,
    defaults: { text: '' },
    draftKey: `assistant:${draftKey}`,
    async onSubmit({ text }, { reset }) {
      await onAsk(text);
      reset({ text: '' });
    },
  });
  const stopButton = { icon: stop, label: 'Stop', disabled: !isOnline, onPress: stopping.run };

  return (
    <>
      <ErrorBanner error={form.submitError} />
      <Field form={form} name="text">
        {({ inputProps }) => (
          <Composer
            {...inputProps}
            label={MODES[mode].prompt}
            placeholder={MODES[mode].prompt}
            canSend={isOnline && !answerUnderWay}
            onSend={form.submit}
            button={answerUnderWay ? stopButton : { 'aria-busy': form.isSubmitting }}
          />
        )}
      </Field>
      {isOnline ? (
        <TurnsLeft variant="caption" center />
      ) : (
        <Text role="status" variant="caption" tone="warning" center>
          {"You're offline"}
        </Text>
      )}
    </>
  );
}
