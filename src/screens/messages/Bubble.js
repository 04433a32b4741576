import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import check from '@iconify-icons/mdi/check';
import checkAll from '@iconify-icons/mdi/check-all';
import clock from '@iconify-icons/mdi/clock-outline';
import { memo } from 'react';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/form/Field';
import { useTimeZone } from '../../hooks/useAccount';
import { askToConfirm } from '../../stores/confirmStore';
import { discardMessage, retryMessage } from '../../stores/outboxStore';
import { makeStyles, radii, spacing } from '../../styles/theme';
import { formatTime } from '../../utils/dates';
import { Attachment } from './Attachment';

function markOf({ sentAt, refusal }, isRead) {
  if (refusal) return { icon: alertCircle, label: 'Not sent' };
  if (!sentAt) return { icon: clock, label: 'Pending' };
  return isRead ? { icon: checkAll, label: 'Read' } : { icon: check, label: 'Sent' };
}

function Refusal({ message }) {
  const confirmDelete = () =>
    askToConfirm({
      title: 'Delete this message?',
      message: 'It was never sent, so this is its only copy.',
      confirmLabel: 'Delete message',
      isDanger: true,
      onConfirm: () => discardMessage(message),
    });
  return (
    <>
      <FieldError message={message.refusal} />
      <Row gap="lg">
        <Button kind="plain" label="Delete" onPress={confirmDelete} />
        <Button kind="plain" label="Try again" onPress={() => retryMessage(message)} />
      </Row>
    </>
  );
}

/** A stored message, or one from the outbox. */
export const Bubble = memo(function Bubble({ message, isMine, isRead }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const { body, attachment, sentAt, refusal } = message;
  const [tone, quietTone] = isMine ? ['onPrimary', 'onPrimary'] : ['text', 'secondary'];
  const mark = markOf(message, isRead);
  return (
    <Column role="article" gap="xs" style={isMine ? styles.mySide : styles.theirSide}>
      <Column gap="xs" style={[styles.bubble, isMine ? styles.mine : styles.theirs]}>
        {attachment && <Attachment attachment={attachment} />}
        {body !== '' && (
          <Text selectable tone={tone}>
            {body}
          </Text>
        )}
        <Row gap="xs" style={[styles.marks, isMine && styles.faded]}>
          {sentAt && (
            <Text variant="caption" tone={quietTone}>
              {formatTime(sentAt, timeZone)}
            </Text>
          )}
          {isMine && (
            <>
              <Icon icon={mark.icon} size={14} tone={tone} />
              <Text variant="caption" tone={tone}>
                {mark.label}
              </Text>
            </>
          )}
        </Row>
      </Column>
      {refusal && <Refusal message={message} />}
    </Column>
  );
});

const useStyles = makeStyles((colors) => ({
  mySide: { alignItems: 'flex-end' },
  theirSide: { alignItems: 'flex-start' },
  bubble: { maxWidth: '75%', paddingHorizontal: 12, paddingVertical: spacing.sm, borderRadius: 15 },
  mine: { borderBottomRightRadius: radii.sm, backgroundColor: colors.primary },
  theirs: {
    borderBottomLeftRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  marks: { alignSelf: 'flex-end' },
  faded: { opacity: 0.8 },
}));
