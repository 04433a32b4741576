import textSearch from '@iconify-icons/mdi/text-search';
import { ListCard } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Hint, Text } from '../../components/Text';
import { usePassages } from '../../hooks/useDocuments';
import { useSettled } from '../../hooks/useSettled';

export function PassageResults({ documentId, question, onOpen }) {
  const query = usePassages(documentId, useSettled(question));
  return (
    <PagedList
      query={query}
      keyExtractor={({ start }) => String(start)}
      header={query.items.length > 0 && <Hint>The closest passages, best first</Hint>}
      renderItem={({ text, ...range }) => (
        <ListCard onPress={() => onOpen(range)}>
          <Text numberOfLines={6}>{text.replace(/\n+/g, '\n')}</Text>
        </ListCard>
      )}
      empty={{
        icon: textSearch,
        title: 'No passage matches',
        hint: 'Try other words, or name a kind of clause, such as “governing law”.',
      }}
    />
  );
}
