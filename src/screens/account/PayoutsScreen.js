import bank from '@iconify-icons/mdi/bank-outline';
import { formatMoney } from '../../../common/money.js';
import { payoutAccountSchema } from '../../../common/schemas/lawyers.js';
import { Badge } from '../../components/Badge';
import { Card, ListCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { PayoutHistory } from '../../components/PayoutHistory';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Heading, Hint, Text } from '../../components/Text';
import { TextField } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useTimeZone } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import {
  savePayoutAccount,
  useEarnings,
  usePayoutHistory,
  usePayouts,
} from '../../hooks/usePractice';
import { formatDate } from '../../utils/dates';
import { showToast } from '../../utils/toast';

const STAGES = {
  held: { label: 'Held', tone: 'warning', hint: 'Yours 3 days after the appointment ends' },
  disputed: { label: 'Disputed', tone: 'error', hint: 'Waiting for a moderator' },
  earned: { label: 'Earned', tone: 'success', hint: 'Ready to be paid out' },
  paidOut: { label: 'Paid out', tone: 'completed', hint: 'Sent to your payout account' },
  refunded: { label: 'Refunded', tone: 'secondary', hint: 'Returned to clients' },
};

function Totals({ payouts }) {
  const stages = Object.entries(STAGES).filter(
    ([stage]) => stage !== 'disputed' || payouts.disputedCents > 0,
  );
  return (
    <Card title="Your fees">
      {stages.map(([stage, { label, hint }]) => (
        <Row key={stage}>
          <Column gap="none" grow>
            <Text variant="strong">{label}</Text>
            <Hint>{hint}</Hint>
          </Column>
          <Text variant="subheading">
            {formatMoney(payouts[`${stage}Cents`], payouts.currency)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

function PayoutAccount({ payoutAccountId }) {
  const form = useForm({
    schema: payoutAccountSchema,
    defaults: { payoutAccountId: payoutAccountId ?? '' },
    onSubmit: (account) =>
      savePayoutAccount(account).then(() => showToast('Payout account saved.')),
  });
  return (
    <Card
      title="Payout account"
      hint={
        payoutAccountId
          ? undefined
          : 'You can be booked without one. What you earn waits until you add it.'
      }
    >
      <TextField
        form={form}
        name="payoutAccountId"
        label="Account reference"
        hint="Your reference with this service's payment provider."
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} kind="secondary" label="Save account" />
    </Card>
  );
}

function Earning({ earning }) {
  const { label, tone } = STAGES[earning.stage];
  return (
    <ListCard>
      <Row spread wrap>
        <Text variant="strong">{earning.clientName}</Text>
        <Text variant="strong">{formatMoney(earning.amountCents, earning.currency)}</Text>
      </Row>
      <Row spread>
        <Hint>{formatDate(earning.startAt, useTimeZone())}</Hint>
        <Badge label={label} tone={tone} />
      </Row>
    </ListCard>
  );
}

export function PayoutsScreen() {
  const totals = usePayouts();
  const earnings = useEarnings();
  const history = usePayoutHistory();
  return (
    <Screen title="Payouts" scrolls={false}>
      <QueryView query={totals} isPart>
        {(payouts) => (
          <PagedList
            query={earnings}
            keyExtractor={({ appointmentId }) => appointmentId}
            header={
              <>
                <Totals payouts={payouts} />
                {payouts.paidOutCents > 0 && <PayoutHistory query={history} />}
                <PayoutAccount payoutAccountId={payouts.payoutAccountId} />
                <Heading>Payments</Heading>
              </>
            }
            renderItem={(earning) => <Earning earning={earning} />}
            empty={{
              icon: bank,
              title: 'No payments yet',
              hint: 'Each paid booking will be listed here.',
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
