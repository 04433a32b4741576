import bank from '@iconify-icons/mdi/bank-outline';
import checkCircle from '@iconify-icons/mdi/check-circle-outline';
import download from '@iconify-icons/mdi/download-outline';
import { useState } from 'react';
import { formatMoney } from '../../../common/money.js';
import { pluralise } from '../../../common/text.js';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Hint, Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useIsOpenBeside } from '../../hooks/useIsOpenBeside';
import { exportBalances, useBalances, useCases } from '../../hooks/useModeration';
import { standingOf } from './wording';

const VIEWS = [
  { value: 'cases', label: 'Needs attention' },
  { value: 'balances', label: 'Payouts' },
];

function MoneyCard({ to, name, cents, currency, children }) {
  return (
    <ListCard to={to}>
      <Row top>
        <Column grow>
          <Text variant="strong">{name}</Text>
        </Column>
        <Text variant="strong">{formatMoney(cents, currency)}</Text>
      </Row>
      {children}
    </ListCard>
  );
}

function CaseCard({ payment }) {
  const { id, lawyerName, amountCents, currency } = payment;
  const { note, ...badge } = standingOf(payment);
  return (
    <MoneyCard to={`/payments/${id}`} name={lawyerName} cents={amountCents} currency={currency}>
      <Hint>{note}</Hint>
      <Badge {...badge} />
    </MoneyCard>
  );
}

function Cases({ segments }) {
  return (
    <PagedList
      query={useCases()}
      header={segments}
      renderItem={(payment) => <CaseCard payment={payment} />}
      empty={{
        icon: checkCircle,
        title: 'No payment needs you',
        hint: 'Disputes, and payments left unanswered for half an hour, appear here.',
      }}
    />
  );
}

function Balances({ segments }) {
  const balances = useBalances();
  const exporting = useAction(exportBalances);
  return (
    <PagedList
      query={balances}
      header={
        <>
          {segments}
          {balances.items.length > 0 && (
            <Button
              kind="secondary"
              icon={download}
              label="Export CSV"
              needsNetwork
              isBusy={exporting.isBusy}
              onPress={exporting.run}
            />
          )}
        </>
      }
      renderItem={({ id, displayName, owedCents, currency, paymentCount, payoutAccountId }) => (
        <MoneyCard to={`/payouts/${id}`} name={displayName} cents={owedCents} currency={currency}>
          <Hint>{pluralise(paymentCount, 'consultation')}</Hint>
          {!payoutAccountId && <Badge tone="warning" label="No payout account" />}
        </MoneyCard>
      )}
      empty={{
        icon: bank,
        title: 'Nobody is owed anything',
        hint: 'A fee can be paid out 3 days after its appointment ends.',
      }}
    />
  );
}

export function PaymentsScreen() {
  const [chosen, setChosen] = useState(null);
  const isPayoutOpen = useIsOpenBeside('/payouts');
  const view = chosen ?? (isPayoutOpen ? 'balances' : 'cases');
  const List = view === 'cases' ? Cases : Balances;
  return (
    <Screen title="Payments" scrolls={false}>
      <List
        segments={<Segments label="List" options={VIEWS} value={view} onChange={setChosen} />}
      />
    </Screen>
  );
}
