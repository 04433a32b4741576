import calendarBlank from '@iconify-icons/mdi/calendar-blank-outline';
import { useTimeZone } from '../hooks/useAccount';
import { EmptyState } from './EmptyState';
import { QueryView } from './QueryView';
import { SlotPicker } from './SlotPicker';

const NOTHING_OPEN =
  'Nothing is free in the next 14 days. Check again soon, or try another lawyer.';

/** A `useSlots` query as a SlotPicker in the viewer's zone. */
export function OpenTimes({ query, emptyHint = NOTHING_OPEN, ...picker }) {
  const zone = useTimeZone();
  return (
    <QueryView query={query} isPart>
      {({ items }) =>
        items.length > 0 ? (
          <SlotPicker slots={items} zone={zone} {...picker} />
        ) : (
          <EmptyState icon={calendarBlank} title="No open times" hint={emptyHint} />
        )
      }
    </QueryView>
  );
}
