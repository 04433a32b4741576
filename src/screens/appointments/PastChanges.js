import { pluralise } from '../../../common/text.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';

/** A cancelled appointment leaves the upcoming list, so the tab's badge would point at nothing. */
export function PastChanges({ upcoming, changed, onShow }) {
  const count = changed.size - upcoming.items.filter(({ id }) => changed.has(id)).length;
  const isWholeList = upcoming.isSuccess && !upcoming.isFetching && !upcoming.hasNextPage;
  if (count === 0 || !isWholeList) return null;
  return (
    <Banner message={`There is news of ${pluralise(count, 'past or cancelled appointment')}.`}>
      <Button kind="plain" label="Show me" onPress={onShow} />
    </Banner>
  );
}
