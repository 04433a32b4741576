import archive from '@iconify-icons/mdi/archive-outline';
import deleteOutline from '@iconify-icons/mdi/delete-outline';
import eraser from '@iconify-icons/mdi/eraser';
import { formatMoney } from '../../../common/money.js';
import { pluralise } from '../../../common/text.js';
import { Banner } from '../../components/Banner';
import { Button, HeaderButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { Detail } from '../../components/Detail';
import { Column, Row } from '../../components/Layout';
import { QueryView, usableData } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Hint, Text } from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import { deleteAccount, useDeletionPreview } from '../../hooks/useLeaving';
import { askToConfirm } from '../../stores/confirmStore';
import { formatTimeRange } from '../../utils/dates';
import { showToast } from '../../utils/toast';
import { cancellationWarning, otherParty } from '../appointments/wording';
import { DownloadDataButton } from './DownloadDataScreen';

const OUTCOMES = {
  client: {
    erased:
      'Your name, e-mail address, location, photo, saved lawyers, and the summaries, phone numbers and names that you gave when booking.',
    kept: 'Your posts, answers and reviews, the record of appointments and payments, and each lawyer’s copy of your conversation, which is closed.',
  },
  lawyer: {
    erased:
      'Your name, e-mail address, location, photo, profile, licences, availability, documents and assistant sessions.',
    kept: 'Your posts and answers, the record of appointments and payments, and each client’s copy of your conversation, which is closed.',
  },
  moderator: {
    erased: 'Your name, e-mail address, location and photo.',
    kept: 'Your posts and answers, and your entries in the audit log.',
  },
};

function Cancellations({ appointments }) {
  const { role, timeZone } = useUser();
  return (
    <Card title={`${pluralise(appointments.length, 'appointment')} will be cancelled`}>
      {appointments.map((appointment) => (
        <Row key={appointment.id} gap="md" top>
          <DateTile instant={appointment.startAt} zone={timeZone} isStrong={false} />
          <Column gap="none" grow>
            <Text variant="strong">{otherParty(appointment, role).name}</Text>
            <Hint>{formatTimeRange(appointment, timeZone)}</Hint>
            <Hint tone={appointment.isRefundable ? 'text' : 'error'}>
              {cancellationWarning(appointment, role)}
            </Hint>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

function MoneyOwed({ preview: { owedCents, currency, payoutAccountId } }) {
  const title = `${formatMoney(owedCents, currency)} has not been paid out yet`;
  return payoutAccountId ? (
    <Banner
      title={title}
      message="Your payout account is kept until then, and erased afterwards."
    />
  ) : (
    <Banner
      tone="warning"
      title={title}
      message="You have no payout account. Once you have left, nobody will know where to send it."
    >
      <Button kind="plain" label="Add a payout account" to="/me/payouts" />
    </Banner>
  );
}

function confirmDeletion(preview) {
  const { unrefundedCents, currency } = preview;
  const loss =
    unrefundedCents > 0 ? `${formatMoney(unrefundedCents, currency)} will not be refunded. ` : '';
  askToConfirm({
    title: 'Delete your account?',
    message: `${loss}This cannot be undone. If you sign up again, you start with an empty account.`,
    isDanger: true,
    confirmLabel: 'Delete for good',
    cancelLabel: 'Keep account',
    onConfirm: () => deleteAccount(preview).then(() => showToast('Your account is deleted.')),
  });
}

/** For an account that is not set up yet, and so has nothing to preview. */
export function DeleteAccountAction() {
  return (
    <HeaderButton icon={deleteOutline} label="Delete account" onPress={() => confirmDeletion({})} />
  );
}

export function DeleteAccountScreen() {
  const { erased, kept } = OUTCOMES[useUser().role];
  const query = useDeletionPreview();
  const shown = usableData(query);
  return (
    <Screen
      title="Delete account"
      footer={
        shown && (
          <Button
            kind="danger"
            label="Delete my account"
            needsNetwork
            onPress={() => confirmDeletion(shown)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(preview) => (
          <>
            {preview.owedCents > 0 && <MoneyOwed preview={preview} />}
            {preview.appointments.length > 0 && (
              <Cancellations appointments={preview.appointments} />
            )}
            <Card title="What happens to your data">
              <Detail icon={eraser} label="Erased for good" value={erased} />
              <Detail icon={archive} label="Kept, under the name “Deleted user”" value={kept} />
              <DownloadDataButton kind="secondary" />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
