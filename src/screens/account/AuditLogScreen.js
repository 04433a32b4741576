import history from '@iconify-icons/mdi/history';
import { useState } from 'react';
import { formatMoney } from '../../../common/money.js';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ChipGroup, RemovableChip } from '../../components/Chip';
import { Detail } from '../../components/Detail';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Hint, Text } from '../../components/Text';
import { useTimeZone } from '../../hooks/useAccount';
import { useAuditLog } from '../../hooks/useModeration';
import { formatDate, formatTime } from '../../utils/dates';
import { dotted } from '../../utils/lists';

const TOPICS = [
  { value: null, label: 'All' },
  { value: 'lawyers', label: 'Lawyers' },
  { value: 'content', label: 'Content' },
  { value: 'articles', label: 'Articles' },
  { value: 'money', label: 'Money' },
  { value: 'staff', label: 'Staff' },
];

const subjectOf = ({ personName, amountCents, currency, excerpt }) =>
  dotted(
    personName,
    amountCents && formatMoney(amountCents, currency),
    excerpt && `“${excerpt}”`,
  ) || 'Since removed';

function Entry({ entry, onModerator, onSubject }) {
  const zone = useTimeZone();
  const { moderatorId, moderatorName, targetId, description, createdAt, reason } = entry;
  return (
    <ListCard>
      <Column gap="none">
        <Text variant="strong">{`${moderatorName ?? 'The operator'} ${description}`}</Text>
        <Hint>{`${formatDate(createdAt, zone)} at ${formatTime(createdAt, zone)}`}</Hint>
      </Column>
      {targetId !== moderatorId && <Text numberOfLines={3}>{subjectOf(entry)}</Text>}
      {reason && <Detail label="Reason" value={reason} />}
      <Row wrap gap="md">
        <Button kind="plain" label="Same subject" onPress={() => onSubject(targetId)} />
        {moderatorId && (
          <Button kind="plain" label="Same moderator" onPress={() => onModerator(entry)} />
        )}
      </Row>
    </ListCard>
  );
}

export function AuditLogScreen() {
  const [topic, setTopic] = useState(null);
  const [author, setAuthor] = useState(null);
  const [targetId, setTargetId] = useState(null);
  return (
    <Screen title="Audit log" scrolls={false}>
      <PagedList
        query={useAuditLog({ topic, targetId, moderatorId: author?.moderatorId })}
        header={
          <>
            <ChipGroup label="Topic" options={TOPICS} value={topic} onChange={setTopic} />
            {(author || targetId) && (
              <Row wrap>
                {author && (
                  <RemovableChip
                    label={`By ${author.moderatorName}`}
                    onRemove={() => setAuthor(null)}
                  />
                )}
                {targetId && (
                  <RemovableChip label="One subject" onRemove={() => setTargetId(null)} />
                )}
              </Row>
            )}
          </>
        }
        renderItem={(entry) => (
          <Entry entry={entry} onModerator={setAuthor} onSubject={setTargetId} />
        )}
        empty={{
          icon: history,
          title: 'No entries here',
          hint: 'Everything that a moderator does is listed, newest first. Try another filter.',
        }}
      />
    </Screen>
  );
}
