import messageText from '@iconify-icons/mdi/message-text-outline';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { pluralise } from '../../../common/text.js';
import { Avatar } from '../../components/Avatar';
import { Badge, CountBadge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useTimeZone, useUser } from '../../hooks/useAccount';
import { useConversations, useMessageCounts } from '../../hooks/useConversations';
import { useOutbox, useUnsentMessages } from '../../stores/outboxStore';
import { useMessageDraft } from './useMessageDraft';
import { listTime } from './wording';

const STATE_BADGES = {
  request: { label: 'Request', tone: 'warning' },
  closed: { label: 'Closed' },
};

const NO_CONVERSATIONS = {
  client: {
    hint: 'Write to a lawyer from their profile, or book a consultation to open a conversation.',
    action: { label: 'Find a lawyer', to: '/find' },
  },
  lawyer: { hint: 'A conversation opens when a client books you, or when you accept a request.' },
};

const NO_REQUESTS = {
  title: 'No requests',
  hint: 'A first message from someone who has not booked you waits here for your answer.',
};

function usePreview({ other, lastMessage, unreadCount }) {
  const unsent = useUnsentMessages(other.id).at(-1);
  const { draft } = useMessageDraft(other.id);
  const wordsOf = ({ body, attachment }) => body.trim() || attachment?.name;
  const latest = lastMessage && (lastMessage.body || lastMessage.attachmentName);

  if (unreadCount > 0) return { text: latest, tone: 'text' };
  if (unsent?.refusal) return { text: `Not sent: ${wordsOf(unsent)}`, tone: 'error' };
  if (unsent) return { text: `Pending: ${wordsOf(unsent)}` };
  if (wordsOf(draft)) return { text: `Draft: ${wordsOf(draft)}`, tone: 'warning' };
  if (!latest) return { text: 'No messages yet' };
  return { text: lastMessage.senderId === other.id ? latest : `You: ${latest}` };
}

function ConversationCard({ conversation }) {
  const { id, other, state, lastMessageAt, unreadCount } = conversation;
  const timeZone = useTimeZone();
  const { text, tone = 'secondary' } = usePreview(conversation);
  const time = lastMessageAt && listTime(lastMessageAt, timeZone);
  const badge = STATE_BADGES[state];
  return (
    <ListCard to={`/messages/${id}`}>
      <Row style={styles.card}>
        <Avatar name={other.name} photoUrl={other.photoUrl} size={48} />
        <Column gap="xs" grow>
          <Row spread>
            <Text variant="strong" numberOfLines={2}>
              {other.name}
            </Text>
            <Text variant="caption" tone="secondary" style={styles.time}>
              {time}
            </Text>
          </Row>
          <Row spread>
            <Text variant={unreadCount ? 'label' : 'small'} tone={tone} numberOfLines={1}>
              {text}
            </Text>
            {unreadCount > 0 && (
              <View role="img" aria-label={`${unreadCount} unread`}>
                <CountBadge count={unreadCount} />
              </View>
            )}
          </Row>
          {badge && <Badge {...badge} />}
        </Column>
      </Row>
    </ListCard>
  );
}

/** A request that is still in the outbox has no conversation to be listed under. */
function UnsentRequests() {
  return useOutbox()
    .filter(({ conversationId }) => !conversationId)
    .map(({ id, personId, refusal }) => (
      <Banner
        key={id}
        tone={refusal ? 'error' : 'info'}
        message={`A message request ${refusal ? 'was not sent' : 'is waiting to be sent'}.`}
      >
        <Button kind="plain" label="Open" to={`/messages/with/${personId}`} />
      </Banner>
    ));
}

export function MessagesScreen() {
  const { role } = useUser();
  const [box, setBox] = useState('main');
  const conversations = useConversations(box);
  const { requests } = useMessageCounts();

  const boxes = [
    { value: 'main', label: 'Conversations' },
    { value: 'requests', label: requests ? `Requests (${requests})` : 'Requests' },
  ];
  const noConversations = {
    title: requests > 0 ? `${pluralise(requests, 'request')} waiting` : 'No conversations yet',
    action: requests > 0 && { label: 'View requests', onPress: () => setBox('requests') },
    ...NO_CONVERSATIONS[role],
  };
  return (
    <Screen title="Messages" scrolls={false}>
      <PagedList
        query={conversations}
        header={
          role === 'lawyer' ? (
            <Segments label="Show" options={boxes} value={box} onChange={setBox} />
          ) : (
            <UnsentRequests />
          )
        }
        renderItem={(conversation) => <ConversationCard conversation={conversation} />}
        empty={{ icon: messageText, ...(box === 'requests' ? NO_REQUESTS : noConversations) }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 }, time: { flexShrink: 0 } });
