import { useState } from 'react';
import { TEXT_LIMITS } from '../../../common/limits.js';
import { amountAsText, formatMoney } from '../../../common/money.js';
import { payoutSchema } from '../../../common/schemas/moderation.js';
import { pluralise } from '../../../common/text.js';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { PayoutHistory } from '../../components/PayoutHistory';
import { Person } from '../../components/Person';
import { QueryView, usableData } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Hint, Text } from '../../components/Text';
import { TextField } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useNextInQueue } from '../../components/useNextInQueue';
import { useForm } from '../../hooks/useForm';
import { recordPayout, useBalance, useBalances, usePayoutsTo } from '../../hooks/useModeration';
import { showToast } from '../../utils/toast';
import { typedAmount } from '../../utils/typedFields';

function PayoutSheet({ balance, onClose }) {
  const { displayName, owedCents, currency, nextNumber } = balance;
  const form = useForm({
    schema: payoutSchema.extend({
      amountCents: typedAmount(currency).pipe(payoutSchema.shape.amountCents),
    }),
    defaults: { amountCents: amountAsText(owedCents, currency), number: nextNumber, reason: '' },
    async onSubmit(payout) {
      await recordPayout(balance, payout);
      showToast('Payout recorded.');
      onClose();
    },
  });
  return (
    <Sheet
      title="Record a payout"
      onClose={onClose}
      footer={<SubmitButton form={form} label="Record payout" />}
    >
      <Text>{`Send the money first: this only records it and tells ${displayName}. It cannot be undone.`}</Text>
      <TextField
        form={form}
        name="amountCents"
        label={`Amount sent (${currency})`}
        hint="If you paid from an earlier export, enter the amount in it."
        inputMode="decimal"
      />
      <TextField
        form={form}
        name="reason"
        label="Note"
        hint="Such as the transfer's number. Kept in the audit log."
        limit={TEXT_LIMITS.reason}
      />
    </Sheet>
  );
}

export function BalanceScreen({ id }) {
  const query = useBalance(id);
  const history = usePayoutsTo(id);
  const shown = usableData(query);
  // The balance is kept as it was when the button was tapped, so another payout is noticed.
  const [paying, setPaying] = useState(null);
  const isOwed = shown?.owedCents > 0;
  const next = useNextInQueue({ id, isWaiting: isOwed, queue: useBalances(), path: '/payouts' });
  return (
    <Screen
      title="Payout"
      footer={
        isOwed ? (
          <Button label="Record a payout" needsNetwork onPress={() => setPaying(shown)} />
        ) : (
          next
        )
      }
    >
      <QueryView query={query}>
        {({ displayName, email, photoUrl, owedCents, currency, paymentCount, payoutAccountId }) => (
          <>
            <Card>
              <Person name={displayName} photoUrl={photoUrl} isLarge>
                <Hint selectable>{email}</Hint>
              </Person>
            </Card>
            <Card
              title="Owed now"
              hint={paymentCount > 0 && `For ${pluralise(paymentCount, 'consultation')}`}
              accessory={<Text variant="heading">{formatMoney(owedCents, currency)}</Text>}
            >
              <Detail label="Payout account" value={payoutAccountId ?? 'None given'} />
            </Card>
            <PayoutHistory query={history} />
          </>
        )}
      </QueryView>
      {paying && <PayoutSheet balance={paying} onClose={() => setPaying(null)} />}
    </Screen>
  );
}
