import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { choose, retryDevice, stopSharing, useDevices } from '../../stores/callDeviceStore';

const PROBLEMS = {
  denied: (device) => [
    `Your ${device} is blocked`,
    "Allow it in your browser's settings for this site.",
  ],
  missing: (device) => [`No ${device} was found`, 'Connect one if you have it.'],
  busy: (device) => [`Your ${device} did not start`, 'Close any other app that is using it.'],
  stopped: (device) => [`Your ${device} stopped`, 'Check that it is connected and allowed.'],
};

function Problem({ device, meanwhile, children }) {
  const { problem } = useDevices()[device];
  if (!problem) return null;
  const [title, advice] = PROBLEMS[problem](device);
  return (
    <Banner tone="warning" title={title} message={`${advice} ${meanwhile}`}>
      <Button kind="plain" label={`Retry ${device}`} onPress={() => retryDevice(device)} />
      {children}
    </Banner>
  );
}

export function DeviceProblems() {
  const { screen } = useDevices();
  return (
    <>
      <Problem
        device="microphone"
        meanwhile="Until then you can listen, but you cannot be heard."
      />
      <Problem device="camera" meanwhile="The call works with audio alone.">
        <Button
          kind="plain"
          label="Go on without it"
          onPress={() => choose({ isCameraOff: true })}
        />
      </Problem>
      {screen.problem === 'busy' && (
        <Banner
          tone="warning"
          title="Your screen could not be shared"
          message="Check that your system lets this browser capture the screen."
        >
          <Button kind="plain" label="Dismiss" onPress={stopSharing} />
        </Banner>
      )}
    </>
  );
}
