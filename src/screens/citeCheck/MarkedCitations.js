import { Fragment } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { statusOf } from './statuses';

/** A citation within a line of text, followed by its status in words. */
export function CitationMark({ citation, onPress }) {
  const { label, tone } = statusOf(citation);
  function pressOnKey(event) {
    if (event.key !== 'Enter' && event.key !== ' ') return;
    event.preventDefault();
    onPress(citation);
  }
  return (
    <Text
      // Unlike a button, a link wraps with the line that it is in.
      role="link"
      tabIndex={0}
      tone={tone}
      onPress={() => onPress(citation)}
      onKeyDown={Platform.select({ web: pressOnKey })}
    >
      <Text tone={tone} style={styles.citation}>
        {citation.text}
      </Text>
      <Text variant="label" tone={tone}>{` [${label}]`}</Text>
    </Text>
  );
}

/** The characters `start`–`end` of a checked text, with the citations that begin there marked. */
export function MarkedCitations({ text, citations, start = 0, end = text.length, onPress }) {
  const within = citations.filter((citation) => citation.end > start && citation.start < end);
  return (
    <Text selectable>
      {within.map(
        (citation, index) =>
          citation.start >= start && (
            <Fragment key={citation.start}>
              {text.slice(within[index - 1]?.end ?? start, citation.start)}
              <CitationMark citation={citation} onPress={onPress} />
            </Fragment>
          ),
      )}
      {text.slice(within.at(-1)?.end ?? start, end)}
    </Text>
  );
}

const styles = StyleSheet.create({ citation: { textDecorationLine: 'underline' } });
