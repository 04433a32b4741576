import { useState } from 'react';
import { formatMoney } from '../../../common/money.js';
import { Button } from '../../components/Button';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { Row } from '../../components/Layout';
import { useAction } from '../../hooks/useAction';
import { decideOnCase } from '../../hooks/useModeration';
import { showError, showToast } from '../../utils/toast';

const DECISIONS = {
  dismiss: {
    label: 'Dismiss dispute',
    kind: 'secondary',
    message: (amount) => `The lawyer keeps the ${amount}. Both are told, and this is final.`,
    done: 'Dispute dismissed.',
  },
  refund: {
    label: 'Refund client',
    kind: 'caution',
    message: (amount) =>
      `The client gets the full ${amount} back, and an appointment that has not ended is cancelled. Both are told, and this is final.`,
    done: 'Refund ordered.',
  },
};

function RetryButton({ payment }) {
  const retry = useAction(async () => {
    const { openCall } = await decideOnCase(payment, 'retry');
    if (openCall) showError({ message: 'Still no answer. It will be tried again by itself.' });
    else showToast('The payment service has answered.');
  });
  return <Button grow needsNetwork label="Retry now" isBusy={retry.isBusy} onPress={retry.run} />;
}

export function CaseDecisions({ payment }) {
  const [open, setOpen] = useState(null);
  const decision = DECISIONS[open];
  return (
    <Row wrap>
      {payment.actions.map((name) =>
        name === 'retry' ? (
          <RetryButton key={name} payment={payment} />
        ) : (
          <Button
            key={name}
            grow
            needsNetwork
            kind={DECISIONS[name].kind}
            label={DECISIONS[name].label}
            onPress={() => setOpen(name)}
          />
        ),
      )}
      {decision && (
        <ReasonSheet
          title={decision.label}
          message={decision.message(formatMoney(payment.amountCents, payment.currency))}
          hint="Kept in the audit log."
          confirmLabel={decision.label}
          draftKey={`${open}:${payment.id}`}
          onConfirm={(reason) =>
            decideOnCase(payment, open, reason).then(() => showToast(decision.done))
          }
          onClose={() => setOpen(null)}
        />
      )}
    </Row>
  );
}
