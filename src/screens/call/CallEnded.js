import videoOff from '@iconify-icons/mdi/video-off-outline';
import { ROOM_REFUSALS } from '../../../common/calls.js';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { returnToDeviceCheck } from '../../stores/callStore';
import { reloadWindow } from '../../utils/browserWindow';

const rejoin = (label) => ({ label, kind: 'secondary', onPress: returnToDeviceCheck });

const ENDINGS = {
  left: {
    title: 'You left the call',
    hint: 'Your camera and microphone are off. Nothing was recorded.',
    action: rejoin('Rejoin'),
  },
  replaced: {
    title: 'You joined somewhere else',
    hint: 'The call went to your other tab or device. The camera and microphone here are off.',
    action: rejoin('Use this one instead'),
  },
  room_closed: { title: 'This room has closed', hint: ROOM_REFUSALS.closed },
  link_spent: {
    title: 'This link no longer works',
    hint: 'A link opens the call once. Open the call again from the appointment in the app.',
  },
  not_signed_in: { title: 'Sign in to join', hint: 'Open the appointment to sign in.' },
  unsupported: {
    title: "This browser can't make calls",
    hint: 'Open this page in a current version of Chrome, Edge, Firefox or Safari.',
  },
};

const failure = ({ message, isRefusal }) => ({
  title: isRefusal ? 'Not available' : "The room didn't open",
  hint: message,
  action: !isRefusal && { label: 'Try again', kind: 'secondary', onPress: reloadWindow },
});

export function CallEnded({ ending, isFromApp, onBack }) {
  const label = isFromApp ? 'Back to the app' : 'Open the appointment';
  return (
    <Screen title="Video call" footer={<Button label={label} onPress={onBack} />}>
      <EmptyState role="alert" icon={videoOff} {...(ENDINGS[ending.code] ?? failure(ending))} />
    </Screen>
  );
}
