import { Fragment } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { statusOf } from './statuses';

/** Words within a line of text that can be tapped. */
export function InlineMark({ text, label, tone, onPress }) {
  function pressOnKey(event) {
    if (event.key !== 'Enter' && event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }
  return (
    <Text
      // Unlike a button, a link wraps with the line that it is in.
      role="link"
      tabIndex={0}
      tone={tone}
      onPress={onPress}
      onKeyDown={Platform.select({ web: pressOnKey })}
    >
      <Text tone={tone} style={styles.citation}>
        {text}
      </Text>
      {label && <Text variant="label" tone={tone}>{` [${label}]`}</Text>}
    </Text>
  );
}

/** A citation followed by its status in words. */
export function CitationMark({ citation, onPress }) {
  return (
    <InlineMark text={citation.text} {...statusOf(citation)} onPress={() => onPress(citation)} />
  );
}

/** The characters `start`–`end` of a checked text, with the citations that begin there marked. */
export function MarkedCitations({
  text,
  citations,
  start = 0,
  end = text.length,
  renderBetween = (from, to) => text.slice(from, to),
  onPress,
}) {
  const within = citations.filter((citation) => citation.end > start && citation.start < end);
  return (
    <Text selectable>
      {within.map(
        (citation, index) =>
          citation.start >= start && (
            <Fragment key={citation.start}>
              {renderBetween(within[index - 1]?.end ?? start, citation.start)}
              <CitationMark citation={citation} onPress={onPress} />
            </Fragment>
          ),
      )}
      {renderBetween(within.at(-1)?.end ?? start, end)}
    </Text>
  );
}

const styles = StyleSheet.create({ citation: { textDecorationLine: 'underline' } });
