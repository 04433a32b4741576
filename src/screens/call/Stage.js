import cog from '@iconify-icons/mdi/cog-outline';
import monitorShare from '@iconify-icons/mdi/monitor-share';
import hangUp from '@iconify-icons/mdi/phone-hangup';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Heading, Text } from '../../components/Text';
import { useIsWide } from '../../hooks/useIsWide';
import {
  canShareScreen,
  shareScreen,
  stopSharing,
  useDeviceChoices,
  useDevices,
} from '../../stores/callDeviceStore';
import { leaveCall, useCallStore } from '../../stores/callStore';
import { makeStyles, spacing } from '../../styles/theme';
import { formatTime } from '../../utils/dates';
import { otherParty } from '../appointments/wording';
import { Control, Controls } from './Controls';
import { DeviceProblems } from './DeviceProblems';
import { DeviceSettings } from './DeviceSettings';
import { OwnPicture } from './OwnPicture';
import { Tile, Voice } from './Tile';
import { playTone } from './sound';

const STANDINGS = {
  absent: (name) => [`Waiting for ${name}`, 'The call starts as soon as they join.'],
  left: (name) => [`${name} left the call`, 'Stay here if you expect them back.'],
  connecting: (name) => [`Connecting to ${name}…`],
  interrupted: () => ['Reconnecting…', 'The connection dropped. The call will resume by itself.'],
  failed: (name) => [
    `Can't reach ${name}`,
    'Still trying. If this lasts, try another network or send them a message.',
  ],
  connected: (name) => [name, 'Their camera is off.'],
  audioOnly: (name) => [name, 'Audio only: no video is sent either way.'],
};

/** What stands in for the other party's picture. */
function Standing({ person, peer }) {
  const styles = useStyles();
  const hasServer = useCallStore((call) => call.hasServer);
  const isAudioOnly = useDeviceChoices().isAudioOnly || peer.isAudioOnly;
  const exception =
    peer.state === 'connected' ? isAudioOnly && 'audioOnly' : !hasServer && 'interrupted';
  const [title, hint] = STANDINGS[exception || peer.state](person.name);
  return (
    <Column role="status" gap="sm" style={styles.standing}>
      <Avatar {...person} size={88} />
      <Heading tone="onHeader" center>
        {title}
      </Heading>
      {hint && (
        <Text tone="silver" center>
          {hint}
        </Text>
      )}
    </Column>
  );
}

function Pictures({ person, peer }) {
  const styles = useStyles();
  const { screen } = useDevices();
  const inset = [styles.inset, { width: useIsWide() ? 220 : 128 }];
  const face = {
    track: peer.camera,
    label: `${person.name}'s camera`,
    caption: peer.state === 'connected' && person.name,
    isMuted: peer.isMuted,
  };
  const shared = (track, label) => ({ track, label, caption: label });
  return (
    <View style={styles.pictures}>
      <Tile
        {...(peer.screen ? shared(peer.screen, `${person.name}'s screen`) : face)}
        style={styles.main}
      >
        <Standing person={person} peer={peer} />
      </Tile>
      <Column gap="sm" style={styles.insets}>
        <OwnPicture style={inset} />
        {screen.track && <Tile {...shared(screen.track, 'Your screen')} style={inset} />}
        {peer.screen && (
          <Tile {...face} style={inset}>
            <Avatar {...person} size={40} />
          </Tile>
        )}
      </Column>
    </View>
  );
}

export function Stage({ room, peer }) {
  const styles = useStyles();
  const [showsDevices, setShowsDevices] = useState(false);
  const isSharing = Boolean(useDevices().screen.track);
  const person = otherParty(room, room.viewer.role);
  const isConnected = peer.state === 'connected';
  // Calls back someone who is waiting in another tab.
  useEffect(() => {
    if (isConnected && document.hidden) playTone();
  }, [isConnected]);
  return (
    <ScrollView style={styles.ground} contentContainerStyle={styles.stage}>
      <Column gap="none" style={styles.heading}>
        <Heading level={1} tone="onHeader" numberOfLines={1}>
          {`Call with ${person.name}`}
        </Heading>
        <Text variant="small" tone="silver" role="status">
          {`${isConnected ? 'Connected, not' : 'Not'} recorded. Closes at ${formatTime(room.call.closesAt, room.viewer.timeZone)}.`}
        </Text>
      </Column>
      <DeviceProblems />
      <Pictures person={person} peer={peer} />
      {peer.microphone && <Voice track={peer.microphone} />}
      <Controls>
        {canShareScreen() && (
          <Control
            icon={monitorShare}
            label={isSharing ? 'Stop sharing' : 'Share screen'}
            isActive={isSharing}
            onPress={isSharing ? stopSharing : shareScreen}
          />
        )}
        <Control icon={cog} label="Devices" onPress={() => setShowsDevices(true)} />
        <Control icon={hangUp} label="Leave" isDanger onPress={leaveCall} />
      </Controls>
      {showsDevices && (
        <Sheet title="Devices" onClose={() => setShowsDevices(false)}>
          <DeviceSettings />
        </Sheet>
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: { backgroundColor: colors.tabBar },
  stage: { flexGrow: 1, gap: 12, padding: 12 },
  heading: { paddingHorizontal: spacing.xs },
  pictures: { flex: 1, minHeight: 180 },
  main: { flex: 1 },
  insets: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  inset: {
    aspectRatio: 16 / 9,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.headerActive,
  },
  standing: { alignItems: 'center', maxWidth: '100%', padding: spacing.md },
}));
