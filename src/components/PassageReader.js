import { useMemo, useRef, useState } from 'react';
import { FlatList, Text as NativeText, View } from 'react-native';
import { makeStyles, pageColumn, scaled, spacing } from '../styles/theme';
import { textBlocks } from '../utils/textBlocks';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

const EARLIER_BLOCKS = 20;
const ROOM_ABOVE = 72;

/** Highlighted words within a Text. */
export function Marked(props) {
  return <NativeText testID="marked" style={useStyles().marked} {...props} />;
}

function Block({ text, block, start, end }) {
  const styles = useStyles();
  const [from, to] = [Math.max(start, block.start), Math.min(end, block.end)];
  return (
    <Text selectable style={styles.block}>
      {from < to ? (
        <>
          {text.slice(block.start, from)}
          <Marked>{text.slice(from, to)}</Marked>
          {text.slice(to, block.end)}
        </>
      ) : (
        text.slice(block.start, block.end)
      )}
    </Text>
  );
}

// A list cannot jump to a row that it has not measured. So its rows begin at the passage, and the
// text just above that sits in its header, whose height says how far to scroll.
function Reader({ header, ...passage }) {
  const { text, start, end } = passage;
  const styles = useStyles();
  const blocks = useMemo(() => textBlocks(text), [text]);
  const marked = start < end ? blocks.findIndex((block) => block.end > start) : -1;
  const [isAtPassage, setIsAtPassage] = useState(marked >= 0);
  const [earlier, setEarlier] = useState(EARLIER_BLOCKS);
  const firstRow = isAtPassage ? marked : 0;
  const firstShown = Math.max(0, firstRow - earlier);
  const rows = useMemo(() => blocks.slice(firstRow), [blocks, firstRow]);

  const list = useRef(null);
  const place = useRef({});
  function keepPlace({ nativeEvent: { layout } }) {
    if (!isAtPassage || layout.height === 0) return;
    // Text added above leaves the view where it was. A new width returns to the passage.
    const { width, height, scrolled } = place.current;
    const offset = layout.height + (layout.width === width ? scrolled - height : -ROOM_ABOVE);
    place.current = { ...layout, scrolled: offset };
    list.current?.scrollToOffset({ offset: Math.max(0, offset), animated: false });
  }
  function switchPlace() {
    place.current = {};
    setIsAtPassage(!isAtPassage);
  }

  return (
    <FlatList
      key={isAtPassage}
      ref={list}
      data={rows}
      keyExtractor={(block) => String(block.start)}
      renderItem={({ item }) => <Block block={item} {...passage} />}
      initialNumToRender={30}
      onScroll={({ nativeEvent }) => (place.current.scrolled = nativeEvent.contentOffset.y)}
      style={styles.paper}
      contentContainerStyle={styles.column}
      ListHeaderComponent={
        <View onLayout={keepPlace}>
          <Column style={styles.header}>
            {header}
            {!isAtPassage && marked >= 0 && (
              <Button kind="secondary" label="Go to the passage" onPress={switchPlace} />
            )}
            {firstShown > 0 && (
              <Row wrap>
                <Button
                  kind="secondary"
                  label="Show earlier text"
                  onPress={() => setEarlier(earlier + EARLIER_BLOCKS)}
                />
                <Button kind="plain" label="Read from the start" onPress={switchPlace} />
              </Row>
            )}
          </Column>
          {blocks.slice(firstShown, firstRow).map((block) => (
            <Block key={block.start} block={block} {...passage} />
          ))}
        </View>
      }
    />
  );
}

/**
 * A long text under a `header`, with the characters from `start` to `end` marked and scrolled into
 * view. Both may be text, as an address gives them. It goes in a `<Screen scrolls={false}>`.
 */
export function PassageReader({ start, end, ...props }) {
  return <Reader key={`${start}-${end}`} start={Number(start)} end={Number(end)} {...props} />;
}

const useStyles = makeStyles((colors) => ({
  paper: { backgroundColor: colors.card },
  column: pageColumn,
  header: { marginBottom: spacing.md },
  block: { marginBottom: 12, lineHeight: scaled(26) },
  marked: { backgroundColor: colors.marked },
}));
