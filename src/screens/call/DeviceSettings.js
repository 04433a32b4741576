import microphoneIcon from '@iconify-icons/mdi/microphone';
import cameraIcon from '@iconify-icons/mdi/video-outline';
import speakerIcon from '@iconify-icons/mdi/volume-high';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { Detail } from '../../components/Detail';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { choose, useDevices } from '../../stores/callDeviceStore';
import { makeStyles, radii, spacing } from '../../styles/theme';
import { playTone, watchLevel } from './sound';

function Level({ track }) {
  const styles = useStyles();
  const [percent, setPercent] = useState(0);
  useEffect(() => watchLevel(track, (level) => setPercent(Math.round(level * 100))), [track]);
  return (
    <View role="meter" aria-label="Microphone level" aria-valuenow={percent} style={styles.meter}>
      <View style={[styles.level, { width: `${percent}%` }]} />
    </View>
  );
}

function Device({ source, kind, icon, label }) {
  const {
    available,
    [source]: { track, deviceId, problem },
  } = useDevices();
  const options = available
    .filter((device) => device.kind === kind)
    .map((device) => ({ value: device.deviceId, label: device.label }));
  return (
    <Detail icon={icon} label={label}>
      <Column gap="sm">
        {track?.kind === 'audio' && <Level track={track} />}
        {options.length > 1 && (track || problem) ? (
          <ChipGroup
            label={label}
            options={options}
            value={deviceId}
            onChange={(deviceId) => choose({ [source]: deviceId })}
          />
        ) : (
          <Text>{track?.label ?? (problem ? 'Not available' : 'Off')}</Text>
        )}
      </Column>
    </Detail>
  );
}

export function DeviceSettings() {
  return (
    <>
      <Device source="microphone" kind="audioinput" icon={microphoneIcon} label="Microphone" />
      <Device source="camera" kind="videoinput" icon={cameraIcon} label="Camera" />
      <Detail icon={speakerIcon} label="Speaker">
        <Row>
          <Button kind="plain" label="Play a test sound" onPress={playTone} />
        </Row>
      </Detail>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  meter: {
    height: spacing.sm,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.border,
  },
  level: { height: '100%', backgroundColor: colors.success },
}));
