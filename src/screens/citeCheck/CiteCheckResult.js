import textSearch from '@iconify-icons/mdi/text-search';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { pluralise, tidyLine } from '../../../common/text.js';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { Segments } from '../../components/Segments';
import { Heading, Hint, Text } from '../../components/Text';
import { pageColumn } from '../../styles/theme';
import { textBlocks } from '../../utils/textBlocks';
import { useCitationSheet } from './CitationSheet';
import { CitationSummary } from './CitationSummary';
import { MarkedCitations } from './MarkedCitations';
import { STATUSES, statusOf } from './statuses';

const VIEWS = [
  { value: 'text', label: 'In the text' },
  { value: 'findings', label: 'Problems first' },
];

const byUrgency = (citations) =>
  Object.values(STATUSES).flatMap((status) =>
    citations.filter((citation) => statusOf(citation) === status),
  );

function Finding({ citation, onPress }) {
  return (
    <ListCard onPress={() => onPress(citation)}>
      <Row spread wrap>
        <Text variant="strong">{tidyLine(citation.text)}</Text>
        <Badge {...statusOf(citation)} />
      </Row>
      {citation.caseName && <Text>{citation.caseName}</Text>}
      <Hint>{citation.reason}</Hint>
    </ListCard>
  );
}

export function CiteCheckResult({ text, citations, document }) {
  const [view, setView] = useState('text');
  const { explain, sheet } = useCitationSheet(text);
  const rows = useMemo(
    () => (view === 'text' && citations.length > 0 ? textBlocks(text) : byUrgency(citations)),
    [view, text, citations],
  );
  const header = (
    <Column>
      {document && <Text variant="strong">{document.name}</Text>}
      {document?.notices.map((notice) => (
        <Banner key={notice} tone="warning" message={notice} />
      ))}
      {citations.length > 0 && (
        <>
          <Column gap="sm" role="status">
            <Heading>{`${pluralise(citations.length, 'citation')} checked`}</Heading>
            <CitationSummary citations={citations} />
          </Column>
          <Segments label="Results" options={VIEWS} value={view} onChange={setView} />
        </>
      )}
    </Column>
  );
  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={({ start }) => `${view} ${start}`}
        renderItem={({ item }) =>
          view === 'text' ? (
            <MarkedCitations {...item} text={text} citations={citations} onPress={explain} />
          ) : (
            <Finding citation={item} onPress={explain} />
          )
        }
        initialNumToRender={30}
        contentContainerStyle={styles.column}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={textSearch}
            title="No citations found"
            hint="Cite check reads US case and statute citations, such as 347 U.S. 483 or 42 U.S.C. § 1983."
          />
        }
      />
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({ column: { ...pageColumn, flexGrow: 1, gap: 12 } });
