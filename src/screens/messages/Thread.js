import lock from '@iconify-icons/mdi/lock-outline';
import { useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { QueryPlaceholder, StaleNotice } from '../../components/QueryView';
import { Text } from '../../components/Text';
import { useTimeZone } from '../../hooks/useAccount';
import { useThread } from '../../hooks/useConversations';
import { useUnsentMessages } from '../../stores/outboxStore';
import { makeStyles, pageColumn, radii, spacing } from '../../styles/theme';
import { Bubble } from './Bubble';
import { dayLabel } from './wording';

function DayDivider({ message, previous }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const label = dayLabel(message.sentAt, timeZone);
  if (previous && dayLabel(previous.sentAt, timeZone) === label) return null;
  return (
    <View style={styles.day}>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

function EarlierButton({ earlier }) {
  return (
    <Column gap="sm">
      {earlier.error?.code !== 'offline' && <ErrorBanner error={earlier.error} />}
      <Button
        kind="plain"
        label="Show earlier messages"
        needsNetwork
        isBusy={earlier.isBusy}
        onPress={earlier.run}
      />
    </Column>
  );
}

/** Has a screen reader speak each message as it arrives. */
function Announcement({ message, other }) {
  return (
    <Text aria-live="polite" style={useStyles().unseen}>
      {message?.senderId === other.id &&
        `${other.name}: ${message.body || message.attachment.name}`}
    </Text>
  );
}

export function Thread({ conversation }) {
  const styles = useStyles();
  const list = useRef(null);
  const { other, otherReadSeq } = conversation;
  const { query, messages, earlier } = useThread(conversation);

  // A message can arrive before its acknowledgement, or without one.
  const storedIds = new Set(messages.map(({ id }) => id));
  const unsent = useUnsentMessages(other.id).filter(({ id }) => !storedIds.has(id));
  const rows = [...unsent].reverse().concat(messages);

  const lastWritten = unsent.at(-1)?.id;
  useEffect(() => {
    if (lastWritten) list.current?.scrollToOffset({ offset: 0 });
  }, [lastWritten]);

  if (rows.length === 0) {
    return query.data ? (
      <EmptyState
        icon={lock}
        title="No messages yet"
        hint="Messages and files are encrypted in transit and in storage. Moderators cannot read them."
      />
    ) : (
      <QueryPlaceholder query={query} />
    );
  }
  return (
    <>
      <FlatList
        ref={list}
        inverted
        role="region"
        aria-label="Messages, newest first"
        data={rows}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            {item.sentAt && <DayDivider message={item} previous={rows[index + 1]} />}
            <Bubble
              message={item}
              isMine={item.senderId !== other.id}
              isRead={item.seq <= otherReadSeq}
            />
          </View>
        )}
        ListHeaderComponent={<StaleNotice query={query} />}
        ListFooterComponent={earlier && <EarlierButton earlier={earlier} />}
        onEndReached={() => earlier && !earlier.error && earlier.run()}
        onEndReachedThreshold={0.5}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.column}
      />
      <Announcement message={messages[0]} other={other} />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  column: pageColumn,
  row: { paddingVertical: spacing.xs },
  day: {
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.border,
  },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
}));
