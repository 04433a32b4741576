import calendarPlus from '@iconify-icons/mdi/calendar-plus';
import contentCopy from '@iconify-icons/mdi/content-copy';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Hint, Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import {
  renewCalendarFeed,
  revokeCalendarFeed,
  useCalendarFeed,
} from '../../hooks/useCalendarFeed';
import { askToConfirm } from '../../stores/confirmStore';
import { makeStyles, radii } from '../../styles/theme';
import { showError } from '../../utils/toast';

const subscribeTo = (url) =>
  openURL(url.replace(/^https?/, 'webcal')).catch(() =>
    showError({ message: 'No calendar app here takes a link. Copy it instead.' }),
  );

const askToEndLink = (question) =>
  askToConfirm({
    message: 'The link stops working at once, and calendars that use it get no more updates.',
    isDanger: true,
    ...question,
  });

const askToReplace = () =>
  askToEndLink({
    title: 'Replace the link?',
    confirmLabel: 'Replace it',
    onConfirm: renewCalendarFeed,
  });

const askToTurnOff = () =>
  askToEndLink({
    title: 'Turn off the link?',
    confirmLabel: 'Turn it off',
    onConfirm: revokeCalendarFeed,
  });

function FeedLink({ url }) {
  const styles = useStyles();
  const copy = useAction(() => setStringAsync(url), { done: 'Link copied.' });
  return (
    <>
      <Text selectable variant="small" style={styles.link}>
        {url}
      </Text>
      <Row wrap>
        <Button grow icon={calendarPlus} label="Subscribe" onPress={() => subscribeTo(url)} />
        <Button grow kind="secondary" icon={contentCopy} label="Copy link" onPress={copy.run} />
      </Row>
      <Hint>
        In Google Calendar or Outlook, add a calendar from a web address and paste the link. They
        can take hours to show a change.
      </Hint>
      <Row wrap>
        <Button grow needsNetwork kind="secondary" label="Replace link" onPress={askToReplace} />
        <Button grow needsNetwork kind="caution" label="Turn off" onPress={askToTurnOff} />
      </Row>
    </>
  );
}

export function CalendarScreen() {
  const create = useAction(renewCalendarFeed);
  return (
    <Screen title="Calendar">
      <QueryView query={useCalendarFeed()}>
        {({ url }) => (
          <>
            <Card
              title="Private calendar link"
              hint="Keeps your confirmed consultations in the calendar that you already use."
              accessory={<Badge label={url ? 'On' : 'Off'} tone={url ? 'success' : 'secondary'} />}
            >
              {url ? (
                <FeedLink url={url} />
              ) : (
                <Button
                  needsNetwork
                  label="Create a link"
                  isBusy={create.isBusy}
                  onPress={create.run}
                />
              )}
            </Card>
            <Card title="What the link shows" gap="sm">
              <Text>
                Anyone who has it, your calendar provider included, can see when and where you meet,
                and with whom. It never shows an issue summary, a phone number or a message.
              </Text>
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  link: { padding: 12, borderRadius: radii.md, backgroundColor: colors.alternate },
}));
