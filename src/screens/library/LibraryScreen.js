import bookshelf from '@iconify-icons/mdi/bookshelf';
import { pluralise } from '../../../common/text.js';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useLibrary, useLibrarySearch } from '../../hooks/useLibrary';
import { changeLibrarySearch, useLibraryStore } from '../../stores/libraryStore';
import { AuthorityCard } from './AuthorityCard';
import { LibraryFilters } from './LibraryFilters';

function noResults(library, q, filters) {
  if (library?.count === 0) {
    return {
      title: 'The library is empty',
      hint: 'Ask whoever runs this service to import statutes and opinions.',
    };
  }
  if (!q) {
    return {
      title: `Search ${library ? pluralise(library.count, 'authority', 'authorities') : 'the library'}`,
      hint: 'Type a point of law, a case name or a citation, or paste the sentence that needs support.',
    };
  }
  const title = 'Nothing in this library matches';
  if (!Object.values(filters).some(Boolean)) {
    return { title, hint: 'Check the spelling, or try the words that a court would use.' };
  }
  return {
    title,
    hint: 'There may be more outside these filters.',
    action: { label: 'Clear filters', onPress: () => changeLibrarySearch({ filters: {} }) },
  };
}

export function LibraryScreen() {
  const { q, filters } = useLibraryStore();
  const library = useLibrary().data;
  const results = useLibrarySearch();
  // The last search's empty list must not be read as this one's answer.
  const isAwaited = results.isPlaceholderData && results.items.length === 0;
  const header = (
    <>
      <SearchBox
        label="Search the library"
        placeholder="Words, case name or citation"
        value={q}
        onChange={(typed) => changeLibrarySearch({ q: typed })}
      />
      <LibraryFilters filters={filters} jurisdictions={library?.jurisdictions} />
    </>
  );
  return (
    <Screen title="Library" scrolls={false}>
      <PagedList
        query={isAwaited ? { ...results, data: undefined } : results}
        header={header}
        renderItem={(authority) => <AuthorityCard authority={authority} />}
        empty={{ icon: bookshelf, ...noResults(library, results.q, filters) }}
      />
    </Screen>
  );
}
