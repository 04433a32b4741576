import accountSearch from '@iconify-icons/mdi/account-search-outline';
import bookmarks from '@iconify-icons/mdi/bookmark-multiple-outline';
import { Banner } from '../../components/Banner';
import { HeaderButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Segments } from '../../components/Segments';
import { Hint } from '../../components/Text';
import { useLawyerSearch } from '../../hooks/useLawyers';
import { useLocate } from '../../hooks/useLocate';
import { changeSearch, clearFilters, useFindStore } from '../../stores/findStore';
import { AreaGuess } from './AreaGuess';
import { activeFilters, FilterChips } from './FilterChips';
import { LawyerCard } from './LawyerCard';

const SORTS = [
  {
    value: 'relevance',
    label: 'Relevance',
    order: 'Best match first, then the strongest reviews.',
  },
  { value: 'rating', label: 'Rating', order: 'Highest rated first.' },
  { value: 'distance', label: 'Distance', order: 'Nearest office first.' },
];

function SortControl({ search }) {
  const locate = useLocate(
    (place) => changeSearch({ ...place, sort: 'distance' }),
    'You can still search by city.',
  );
  const choose = (sort) =>
    sort === 'distance' && search.lat === undefined ? locate.run() : changeSearch({ sort });
  const { order } = SORTS.find(({ value }) => value === search.sort);
  return (
    <>
      <Segments label="Sort by" options={SORTS} value={search.sort} onChange={choose} />
      <Hint variant="caption">
        {locate.isBusy ? 'Finding your location…' : `${order} Nobody can pay for rank.`}
      </Hint>
      {locate.error && search.lat === undefined && <Banner message={locate.error.message} />}
    </>
  );
}

function noResults(search) {
  const empty = { icon: accountSearch, title: 'No lawyers match; widen filters.' };
  if (activeFilters(search).length > 0) {
    return {
      ...empty,
      hint: 'Many lawyers consult by video or phone from other cities.',
      action: { label: 'Clear filters', onPress: clearFilters },
    };
  }
  if (search.q) {
    return {
      ...empty,
      hint: 'Try other words, or another practice area.',
      action: { label: 'Show all lawyers', onPress: () => changeSearch({ q: '' }) },
    };
  }
  return { ...empty, hint: 'Lawyers appear here as soon as they are verified.' };
}

export function FindScreen() {
  const search = useFindStore();
  const results = useLawyerSearch();
  const header = (
    <>
      <SearchBox
        label="Search lawyers"
        placeholder="Say what happened, or a name"
        multiline
        value={search.q}
        onChange={(q) => changeSearch({ q })}
      />
      <AreaGuess guess={results.guess} />
      <FilterChips search={search} />
      <SortControl search={search} />
      {results.data?.pages[0].isNearSpelling && (
        <Banner message="No exact match. These names are spelled nearly the same." />
      )}
    </>
  );
  return (
    <Screen
      title="Find a lawyer"
      actions={<HeaderButton icon={bookmarks} label="Saved lawyers" to="/saved" />}
      scrolls={false}
    >
      <PagedList
        query={results}
        header={header}
        renderItem={(lawyer) => <LawyerCard lawyer={lawyer} />}
        empty={noResults(search)}
      />
    </Screen>
  );
}
