import chartBar from '@iconify-icons/mdi/chart-bar';
import pencil from '@iconify-icons/mdi/pencil-outline';
import plus from '@iconify-icons/mdi/plus';
import rss from '@iconify-icons/mdi/rss';
import { StyleSheet, View } from 'react-native';
import { Button, HeaderButton } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useUser } from '../../hooks/useAccount';
import { changeBrowsing, useCommunityStore } from '../../stores/communityStore';
import { pageColumn } from '../../styles/theme';
import { ArticleList } from './articles/ArticleList';
import { PostList } from './posts/PostList';
import { POST_TYPES } from './wording';

const SEGMENTS = [
  { value: 'question', label: 'Q&A' },
  { value: 'discussion', label: 'Discussions' },
  { value: 'news', label: 'News' },
  { value: 'guides', label: 'Guides & FAQs' },
];

function mainAction(segment, role) {
  if (segment in POST_TYPES)
    return { ...POST_TYPES[segment].start, icon: plus, needsNetwork: true };
  return role === 'moderator'
    ? { label: 'Write an article', icon: pencil, to: '/community/write' }
    : { label: 'Follow areas', icon: rss, kind: 'secondary', to: '/community/following' };
}

export function CommunityScreen() {
  const { role } = useUser();
  const segment = useCommunityStore((browsing) => browsing.segment);
  const List = segment in POST_TYPES ? PostList : ArticleList;
  return (
    <Screen
      title="Community"
      scrolls={false}
      actions={
        role !== 'client' && <HeaderButton icon={chartBar} label="Trends" to="/community/trends" />
      }
      footer={<Button {...mainAction(segment, role)} />}
    >
      <View style={styles.segments}>
        <Segments
          label="Community"
          options={SEGMENTS}
          value={segment}
          onChange={(chosen) => changeBrowsing({ segment: chosen, view: undefined })}
        />
      </View>
      <List key={segment} segment={segment} />
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { ...pageColumn, paddingBottom: 0 } });
