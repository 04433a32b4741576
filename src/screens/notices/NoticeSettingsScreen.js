import { openSettings } from 'expo-linking';
import { NOTICE_TOPICS } from '../../../common/schemas/notices.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Hint } from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { changeNoticeSetting, useNoticeSettings } from '../../hooks/useNotices';
import { allowPush, usePushPermission } from '../../hooks/usePush';
import { TOPICS } from './topics';

function TopicSwitch({ channel, topic, isOn }) {
  const { label, hint } = TOPICS[topic];
  const flip = useAction(() => changeNoticeSetting({ channel, topic, isOn: !isOn }));
  return <Checkbox label={label} hint={hint} value={isOn} onChange={flip.run} />;
}

function Channel({ title, hint, channel, settings, children }) {
  const topics = useUser().role === 'moderator' ? ['community'] : NOTICE_TOPICS;
  return (
    <Card role="group" aria-label={title} title={title} hint={hint}>
      {children}
      {topics.map((topic) => (
        <TopicSwitch key={topic} channel={channel} topic={topic} isOn={settings[channel][topic]} />
      ))}
    </Card>
  );
}

function ThisPhone() {
  const { data: permission, error, refetch } = usePushPermission();
  const allow = useAction(allowPush);
  if (error) {
    return (
      <Banner tone="warning" message="This phone could not be set up for notifications.">
        <Button kind="plain" label="Try again" needsNetwork onPress={refetch} />
      </Banner>
    );
  }
  if (!permission || permission.granted) return null;
  return (
    <Banner tone="warning" message="Notifications are off on this phone.">
      {permission.canAskAgain ? (
        <Button kind="plain" label="Allow notifications" onPress={allow.run} />
      ) : (
        <Button kind="plain" label="Open the phone's settings" onPress={openSettings} />
      )}
    </Banner>
  );
}

export function NoticeSettingsScreen() {
  return (
    <Screen title="Notification settings">
      <QueryView query={useNoticeSettings({ staleTime: 0 })}>
        {(settings) => (
          <>
            {settings.hasPush && (
              <Channel
                title="Phone app"
                hint="Your lock screen never shows a name or what was said."
                channel="push"
                settings={settings}
              >
                <ThisPhone />
              </Channel>
            )}
            <Channel
              title="E-mail"
              hint="No e-mail holds a message or an issue summary, and no subject names anyone."
              channel="mail"
              settings={settings}
            />
            <Hint center>Whatever you choose, everything is listed under the bell.</Hint>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
