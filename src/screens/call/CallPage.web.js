import { useEffect } from 'react';
import { Banner } from '../../components/Banner';
import { Loading } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { GoBackContext, Screen } from '../../components/Screen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { startDevices } from '../../stores/callDeviceStore';
import { openRoom, useCallStore } from '../../stores/callStore';
import { CallEnded } from './CallEnded';
import { DeviceCheck } from './DeviceCheck';
import { Stage } from './Stage';

/** The devices run only while this is mounted, and both of its views show the camera's picture. */
function Room({ room, peer }) {
  useEffect(() => startDevices(), []);
  return peer ? <Stage room={room} peer={peer} /> : <DeviceCheck room={room} />;
}

function Opening() {
  const isOnline = useIsOnline();
  return (
    <Screen title="Video call">
      {!isOnline && (
        <Banner
          tone="warning"
          title="You're offline"
          message="The room will open when you reconnect."
        />
      )}
      <Loading />
    </Screen>
  );
}

/** A page of its own, outside the tabs: no other screen can cover it, and no layout remounts it. */
export function CallPage({ id }) {
  const { room, peer, ending, isFromApp } = useCallStore();
  useEffect(() => {
    document.title = 'Video call · Counselhall';
    return openRoom(id);
  }, [id]);

  const goBack = () =>
    window.location.assign(`${isFromApp ? 'counselhall://' : '/'}appointments/${id}`);

  return (
    <GoBackContext value={goBack}>
      <Column role="main" grow>
        {ending ? (
          <CallEnded ending={ending} isFromApp={isFromApp} onBack={goBack} />
        ) : room ? (
          <Room room={room} peer={peer} />
        ) : (
          <Opening />
        )}
      </Column>
    </GoBackContext>
  );
}
