import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAction } from '../hooks/useAction';
import { pageColumn } from '../styles/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { QueryPlaceholder, StaleNotice, usableData } from './QueryView';

const GAP = 12;

export function MoreButton({ query, label = 'Show more' }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      kind="secondary"
      label={label}
      needsNetwork
      isBusy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

// The list places undrawn rows by its cells' heights, and loses its place if they leave out the gap.
function Cell({ style, onLayout, onFocusCapture, children }) {
  return (
    <View style={[style, styles.cell]} onLayout={onLayout} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}

// On the web, every step of a scroll would draw every row again.
const Row = memo(function Row({ renderItem, item, index }) {
  return renderItem(item, index);
});

/**
 * A `useList` query as a scrolling list, with its loading, empty, error and offline states.
 * `empty` holds the props of an EmptyState. It goes in a `<Screen scrolls={false}>`.
 */
export function PagedList({ query, renderItem, header, empty, ...props }) {
  const pull = useAction(() => query.refetch());
  const hasData = usableData(query) !== undefined;
  const loadMore = () =>
    query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage();
  return (
    <FlatList
      data={hasData ? query.items : []}
      renderItem={({ item, index }) => <Row renderItem={renderItem} item={item} index={index} />}
      CellRendererComponent={Cell}
      ListHeaderComponent={
        <>
          {header}
          <StaleNotice query={query} />
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <Column style={styles.fill}>
          {hasData ? <EmptyState {...empty} /> : <QueryPlaceholder query={query} />}
        </Column>
      }
      ListFooterComponent={<MoreButton query={query} />}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshing={pull.isBusy}
      onRefresh={pull.run}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.spaced, styles.fill]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: pageColumn,
  // With no box of its own, a header that draws nothing leaves no gap.
  header: { display: 'contents' },
  spaced: { gap: GAP },
  cell: { paddingBottom: GAP, marginBottom: -GAP },
  fill: { flexGrow: 1 },
});
