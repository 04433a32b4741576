import headphones from '@iconify-icons/mdi/headphones';
import microphoneOn from '@iconify-icons/mdi/microphone';
import microphoneOff from '@iconify-icons/mdi/microphone-off';
import videoOff from '@iconify-icons/mdi/video-off-outline';
import videoOn from '@iconify-icons/mdi/video-outline';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { choose, retryDevice, useDeviceChoices, useDevices } from '../../stores/callDeviceStore';
import { makeStyles, spacing, TOUCH_SIZE } from '../../styles/theme';

const ICON_TONES = { resting: 'onHeader', active: 'header', danger: 'onPrimary' };

/** A round button on the call's dark ground. It is white while `isActive`. */
export function Control({ icon, label, isActive = false, isDanger = false, ...props }) {
  const styles = useStyles();
  const look = isDanger ? 'danger' : isActive ? 'active' : 'resting';
  return (
    <Touchable style={styles.control} {...props}>
      <View style={[styles.disc, styles[look]]}>
        <Icon icon={icon} size={24} tone={ICON_TONES[look]} />
      </View>
      <Text variant="caption" tone="onHeader" center>
        {label}
      </Text>
    </Touchable>
  );
}

/** Mute, camera and audio only, followed by `children`. A device that failed is tried again. */
export function Controls({ children }) {
  const styles = useStyles();
  const { microphone, camera } = useDevices();
  const { isMuted, isCameraOff, isAudioOnly } = useDeviceChoices();
  const isSilent = isMuted || Boolean(microphone.problem);
  const isUnseen = isCameraOff || isAudioOnly || Boolean(camera.problem);

  function toggleMicrophone() {
    choose({ isMuted: !isSilent });
    if (microphone.problem) retryDevice('microphone');
  }

  function toggleCamera() {
    choose({ isCameraOff: !isUnseen, isAudioOnly: false });
    if (camera.problem) retryDevice('camera');
  }

  return (
    <Row top gap="none" role="group" aria-label="Call controls" style={styles.controls}>
      <Control
        icon={isSilent ? microphoneOff : microphoneOn}
        label={isSilent ? 'Unmute' : 'Mute'}
        isActive={isSilent}
        onPress={toggleMicrophone}
      />
      <Control
        icon={isUnseen ? videoOff : videoOn}
        label={isUnseen ? 'Start camera' : 'Stop camera'}
        isActive={isUnseen}
        onPress={toggleCamera}
      />
      <Control
        icon={headphones}
        label="Audio only"
        role="switch"
        aria-checked={isAudioOnly}
        isActive={isAudioOnly}
        onPress={() => choose({ isAudioOnly: !isAudioOnly })}
      />
      {children}
    </Row>
  );
}

const DISC = TOUCH_SIZE + spacing.xs;

const useStyles = makeStyles((colors) => ({
  controls: { justifyContent: 'center' },
  control: {
    flex: 1,
    minWidth: DISC,
    maxWidth: 92,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    gap: spacing.xs,
  },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  resting: { backgroundColor: colors.headerActive },
  active: { backgroundColor: colors.onHeader },
  danger: { backgroundColor: colors.error },
}));
