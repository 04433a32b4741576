import { formatMoney } from '../../../common/money.js';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { QueryView, usableData } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Hint, Text } from '../../components/Text';
import { useNextInQueue } from '../../components/useNextInQueue';
import { useTimeZone } from '../../hooks/useAccount';
import { useCase, useCases } from '../../hooks/useModeration';
import { formatDateTime, formatTime } from '../../utils/dates';
import { MODES, statusBadge } from '../appointments/wording';
import { CaseDecisions } from './CaseDecisions';
import { MONEY_STATES, standingOf } from './wording';

const MARKS = {
  completed: 'The lawyer marked it completed',
  no_show: 'The lawyer marked the client as absent',
};

function Case({ payment }) {
  const zone = useTimeZone();
  const { label, tone, note } = standingOf(payment);
  const arrival = (instant) =>
    instant ? `joined at ${formatTime(instant, zone)}` : 'did not join';
  const amount = formatMoney(payment.amountCents, payment.currency);
  return (
    <>
      <Banner tone={tone} title={label} message={note} />
      <Card title="Appointment">
        <Detail label="Lawyer" value={payment.lawyerName}>
          <Hint selectable>{payment.lawyerEmail}</Hint>
        </Detail>
        <Detail label="Client" value={payment.clientName} />
        {payment.status ? (
          <>
            <Detail label="When" value={formatDateTime(payment.startAt, zone)}>
              <Hint>{MODES[payment.mode].label}</Hint>
            </Detail>
            <Detail label="Status" value={MARKS[payment.status] ?? statusBadge(payment).label} />
            {payment.dispute && payment.mode === 'video' && (
              <Detail label="Who joined the call">
                <Text>{`The client ${arrival(payment.clientJoinedAt)}`}</Text>
                <Text>{`The lawyer ${arrival(payment.lawyerJoinedAt)}`}</Text>
              </Detail>
            )}
          </>
        ) : (
          <Detail label="Status" value="Removed, because it was not paid in time" />
        )}
      </Card>
      <Card title="Fee" accessory={<Text variant="subheading">{amount}</Text>}>
        <Detail label="The payment service last said" value={MONEY_STATES[payment.state]} />
        <Detail label="Reference there" value={payment.paymentId ?? payment.id} />
      </Card>
    </>
  );
}

export function CaseScreen({ id }) {
  const query = useCase(id);
  const shown = usableData(query);
  const next = useNextInQueue({
    id,
    isWaiting: shown?.dispute === 'open' || Boolean(shown?.openCall),
    queue: useCases(),
    path: '/payments',
  });
  const decisions = shown?.actions.length > 0 && <CaseDecisions payment={shown} />;
  const footer = (decisions || next) && (
    <>
      {decisions}
      {next}
    </>
  );
  return (
    <Screen title="Payment" footer={footer}>
      <QueryView query={query}>{(payment) => <Case payment={payment} />}</QueryView>
    </Screen>
  );
}
