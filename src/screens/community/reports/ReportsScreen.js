import flag from '@iconify-icons/mdi/flag-outline';
import { useState } from 'react';
import { ListCard } from '../../../components/Card';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Segments } from '../../../components/Segments';
import { useReportedItems } from '../../../hooks/useReports';
import { ItemBadges, ItemText } from './Item';

const STATES = [
  { value: 'open', label: 'Open' },
  { value: 'hidden', label: 'Hidden' },
];

const EMPTY = {
  open: {
    title: 'No open reports',
    hint: 'Posts, answers and reviews that members report appear here, oldest first.',
  },
  hidden: { title: 'Nothing is hidden', hint: 'Whatever is hidden can be restored from here.' },
};

export function ReportsScreen() {
  const [state, setState] = useState('open');
  return (
    <Screen title="Reports" scrolls={false}>
      <PagedList
        query={useReportedItems(state)}
        header={<Segments label="Items" options={STATES} value={state} onChange={setState} />}
        renderItem={(item) => (
          <ListCard to={`/reports/${item.id}`}>
            <ItemText item={item} variant="small" tone="secondary" numberOfLines={2} />
            <ItemBadges item={item} />
          </ListCard>
        )}
        empty={{ icon: flag, ...EMPTY[state] }}
      />
    </Screen>
  );
}
