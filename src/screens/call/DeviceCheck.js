import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Person } from '../../components/Person';
import { Screen } from '../../components/Screen';
import { Hint } from '../../components/Text';
import { joinCall, useCallStore } from '../../stores/callStore';
import { makeStyles, radii, spacing } from '../../styles/theme';
import { formatTimeRange } from '../../utils/dates';
import { otherParty } from '../appointments/wording';
import { Controls } from './Controls';
import { DeviceProblems } from './DeviceProblems';
import { DeviceSettings } from './DeviceSettings';
import { OwnPicture } from './OwnPicture';
import { joinLabel, roomNote } from './wording';

function Join({ room: { call, viewer } }) {
  const hasServer = useCallStore((state) => state.hasServer);
  const isOpen = call.state === 'open';
  return (
    <>
      <Hint center role="status">
        {isOpen ? 'Nobody sees or hears you until you join.' : roomNote(call, viewer.timeZone)}
      </Hint>
      <Button
        label={hasServer ? joinLabel(call, viewer.role) : 'Reconnecting…'}
        needsNetwork
        disabled={!isOpen || !hasServer}
        onPress={joinCall}
      />
    </>
  );
}

export function DeviceCheck({ room }) {
  const styles = useStyles();
  return (
    <Screen title="Video call" footer={<Join room={room} />}>
      <Person {...otherParty(room, room.viewer.role)}>
        <Hint>{formatTimeRange(room, room.viewer.timeZone)}</Hint>
      </Person>
      <DeviceProblems />
      <Column style={styles.mirror}>
        <OwnPicture style={styles.picture} />
        <Controls />
      </Column>
      <Card title="Check your devices" hint="Say something: the bar should move.">
        <DeviceSettings />
      </Card>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  mirror: { padding: spacing.md, borderRadius: radii.xl, backgroundColor: colors.tabBar },
  picture: { width: '100%', maxWidth: 440, aspectRatio: 16 / 9, alignSelf: 'center' },
}));
