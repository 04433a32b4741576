import chat from '@iconify-icons/mdi/chat-processing-outline';
import { useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { MoreButton } from '../../components/PagedList';
import { QueryView } from '../../components/QueryView';
import { Text } from '../../components/Text';
import { currentDraftIn } from '../../hooks/useAssistant';
import { makeStyles, pageColumn, radii, spacing } from '../../styles/theme';
import { Answer } from './Answer';

/** ScrollView props that follow the newest turn as it grows, until the reader scrolls back. */
function useFollowing(newestId) {
  const ref = useRef(null);
  const position = useRef({ top: 0, leftDuring: null });
  function follow() {
    if (position.current.leftDuring !== newestId) ref.current?.scrollToEnd({ animated: false });
  }
  // A new turn pushes the oldest off the page, so the height may not change at all.
  useLayoutEffect(follow, [newestId]);
  return {
    ref,
    scrollEventThrottle: 50,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const fromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (fromEnd < spacing.lg) position.current.leftDuring = null;
      else if (contentOffset.y < position.current.top) position.current.leftDuring = newestId;
      position.current.top = contentOffset.y;
    },
    onContentSizeChange: follow,
    onLayout: follow,
  };
}

function Question({ turn }) {
  return (
    <View style={useStyles().question}>
      <Text tone="onPrimary" variant={turn.draft ? 'small' : 'body'} selectable>
        {turn.content}
      </Text>
    </View>
  );
}

function Turns({ session, query }) {
  const newestFirst = query.items;
  const currentDraft = currentDraftIn(newestFirst);
  if (newestFirst.length === 0)
    return (
      <EmptyState icon={chat} title="Nothing here yet" hint="Ask your first question below." />
    );
  return (
    <>
      <MoreButton query={query} label="Show earlier turns" />
      {[...newestFirst]
        .reverse()
        .map((turn) =>
          turn.role === 'user' ? (
            <Question key={turn.id} turn={turn} />
          ) : (
            <Answer
              key={turn.id}
              turn={turn}
              session={session}
              question={newestFirst.find(({ id }) => id === turn.questionId)}
              isCurrentDraft={turn === currentDraft}
            />
          ),
        )}
    </>
  );
}

export function Transcript({ session, query }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().column}
      {...useFollowing(query.items[0]?.id)}
    >
      <QueryView query={query}>
        {() => session && <Turns session={session} query={query} />}
      </QueryView>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  column: { ...pageColumn, flexGrow: 1, gap: spacing.md },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '75%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 15,
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.primary,
  },
}));
