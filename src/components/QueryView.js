import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import cloudOff from '@iconify-icons/mdi/cloud-off-outline';
import { useIsOnline } from '../hooks/useIsOnline';
import { formatAgo } from '../utils/dates';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState, Loading } from './EmptyState';

/** What a query holds, unless the server has since said that it is gone or not ours. */
export const usableData = ({ data, error }) => (error?.isRefusal ? undefined : data);

/** What stands in for a query's data while there is none. */
export function QueryPlaceholder({ query: { error, refetch, isFetching } }) {
  if (!error) return <Loading />;
  const action = { label: 'Try again', kind: 'secondary', isBusy: isFetching, onPress: refetch };
  if (error.code === 'offline') {
    return (
      <EmptyState
        icon={cloudOff}
        title={error.message}
        hint="This will load when you reconnect."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      role="alert"
      icon={alertCircle}
      title={error.isRefusal ? 'Not available' : "This didn't load"}
      hint={error.message}
      action={!error.isRefusal && action}
    />
  );
}

/** Says how old the data on screen is, when it could not be brought up to date. */
export function StaleNotice({ query }) {
  const isOffline = !useIsOnline() || query.error?.code === 'offline';
  if (!usableData(query) || query.isPlaceholderData || !(isOffline || query.error)) return null;
  return (
    <Banner
      tone="warning"
      icon={cloudOff}
      message={`${isOffline ? 'Offline' : "Couldn't refresh"}. Last updated ${formatAgo(query.dataUpdatedAt)}.`}
    >
      {!isOffline && <Button kind="plain" label="Try again" onPress={query.refetch} />}
    </Banner>
  );
}

/**
 * Shows `children(data)` for a `useResource` query, or its loading, error or offline state.
 * `isPart` leaves the "last updated" notice to the screen's main query.
 */
export function QueryView({ query, isPart = false, children }) {
  const data = usableData(query);
  if (data === undefined) return <QueryPlaceholder query={query} />;
  return (
    <>
      {!isPart && <StaleNotice query={query} />}
      {children(data)}
    </>
  );
}
