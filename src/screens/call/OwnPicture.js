import videoOff from '@iconify-icons/mdi/video-off-outline';
import { Icon } from '../../components/Icon';
import { useDeviceChoices, useDevices } from '../../stores/callDeviceStore';
import { Tile } from './Tile';

export function OwnPicture({ style }) {
  const { camera, microphone } = useDevices();
  const { isMuted } = useDeviceChoices();
  return (
    <Tile
      track={camera.track}
      label="Your camera"
      caption="You"
      isMuted={isMuted || Boolean(microphone.problem)}
      isMirrored
      style={style}
    >
      <Icon icon={videoOff} size={32} tone="silver" />
    </Tile>
  );
}
