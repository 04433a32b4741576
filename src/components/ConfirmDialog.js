import { useAction } from '../hooks/useAction';
import { dismissQuestion, useConfirmStore } from '../stores/confirmStore';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

function Question({ title, message, confirmLabel, cancelLabel = 'Go back', isDanger, onConfirm }) {
  const confirm = useAction(
    async () => {
      await onConfirm();
      dismissQuestion();
    },
    { showsOwnError: true },
  );
  return (
    <Sheet
      title={title}
      onClose={dismissQuestion}
      footer={
        <Row wrap>
          <Button grow kind="secondary" label={cancelLabel} onPress={dismissQuestion} />
          <Button
            grow
            kind={isDanger ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={confirm.isBusy}
            onPress={confirm.run}
          />
        </Row>
      }
    >
      <Text>{message}</Text>
      <ErrorBanner error={confirm.error} />
    </Sheet>
  );
}

/** Shows whatever `askToConfirm` was last given. */
export function ConfirmDialog() {
  const { question } = useConfirmStore();
  return question && <Question {...question} />;
}
