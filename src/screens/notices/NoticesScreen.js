import bell from '@iconify-icons/mdi/bell-outline';
import cog from '@iconify-icons/mdi/cog-outline';
import { Badge } from '../../components/Badge';
import { Button, HeaderButton } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Hint, Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { markAllRead, markSubjectRead, useNotices, useUnreadNotices } from '../../hooks/useNotices';
import { makeStyles } from '../../styles/theme';
import { formatAgo } from '../../utils/dates';
import { TOPICS } from './topics';

function NoticeCard({ notice: { topic, title, text, path, subjectId, createdAt, readAt } }) {
  const styles = useStyles();
  return (
    <ListCard
      to={path}
      onPress={() => !readAt && markSubjectRead(subjectId)}
      style={readAt && styles.read}
    >
      <Row top gap="md">
        <Icon icon={TOPICS[topic].icon} size={24} tone={readAt ? 'secondary' : 'primary'} />
        <Column gap="xs" grow>
          <Row spread top>
            <Text variant={readAt ? 'body' : 'strong'}>{title}</Text>
            {!readAt && <Badge label="New" tone="info" />}
          </Row>
          <Hint>{text}</Hint>
          <Text variant="caption" tone="secondary">
            {formatAgo(createdAt)}
          </Text>
        </Column>
      </Row>
    </ListCard>
  );
}

export function NoticesScreen() {
  const styles = useStyles();
  const notices = useNotices();
  const hasUnread = useUnreadNotices().length > 0;
  const readAll = useAction(markAllRead);
  return (
    <Screen
      title="Notifications"
      scrolls={false}
      actions={<HeaderButton icon={cog} label="Notification settings" to="/me/notifications" />}
    >
      <PagedList
        query={notices}
        header={
          hasUnread && (
            <Button
              kind="plain"
              label="Mark all as read"
              needsNetwork
              isBusy={readAll.isBusy}
              onPress={readAll.run}
              style={styles.readAll}
            />
          )
        }
        renderItem={(notice) => <NoticeCard notice={notice} />}
        empty={{
          icon: bell,
          title: 'Nothing yet',
          hint: 'Booking changes, reminders, messages and replies appear here.',
        }}
      />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  read: { borderLeftColor: colors.border },
  readAll: { alignSelf: 'flex-end' },
}));
