import arrowUp from '@iconify-icons/mdi/arrow-up-bold-outline';
import checkCircle from '@iconify-icons/mdi/check-circle';
import comment from '@iconify-icons/mdi/comment-outline';
import commentQuestion from '@iconify-icons/mdi/comment-question-outline';
import { pluralise } from '../../../../common/text.js';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { PagedList } from '../../../components/PagedList';
import { Hint, Text } from '../../../components/Text';
import { useUser } from '../../../hooks/useAccount';
import { usePosts } from '../../../hooks/useForum';
import { useUnreadSubjects } from '../../../hooks/useNotices';
import { formatAgo } from '../../../utils/dates';
import { dotted } from '../../../utils/lists';
import { ListControls, useBrowsing } from '../Browsing';
import { ItemBadges } from '../reports/Item';
import { POST_TYPES } from '../wording';

const FOR_YOU = {
  label: 'For you',
  search: { only: 'for_you' },
  hint: 'Unanswered questions in your practice areas and jurisdiction.',
  empty: { title: 'You are all caught up', hint: 'Unanswered has questions from other places.' },
};

const VIEWS = [
  { label: 'Newest' },
  { label: 'Top', search: { sort: 'top' } },
  {
    label: 'Unanswered',
    search: { sort: 'unanswered' },
    empty: { title: 'Nothing is unanswered', hint: 'New posts wait here for their first answer.' },
  },
  {
    label: 'Mine',
    search: { only: 'mine' },
    empty: { title: 'You have not posted here yet', hint: 'Only you can see this list.' },
  },
];

function Tally({ icon, tone = 'secondary', label }) {
  return (
    <Row gap="xs">
      <Icon icon={icon} size={16} tone={tone} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

export function AnswerTally({ post: { type = 'question', answerCount, acceptedAnswerId } }) {
  const label = pluralise(answerCount, POST_TYPES[type].answer, POST_TYPES[type].answers);
  return acceptedAnswerId ? (
    <Tally icon={checkCircle} tone="success" label={`${label}, 1 accepted`} />
  ) : (
    <Tally icon={comment} label={label} />
  );
}

function PostCard({ post, hasNews }) {
  return (
    <ListCard to={`/posts/${post.id}`}>
      {hasNews && <Badge tone="info" label="New activity" />}
      <ItemBadges item={post} />
      <Column gap="xs">
        <Hint variant="caption">
          {dotted(post.practiceArea, post.jurisdiction, formatAgo(post.createdAt))}
        </Hint>
        <Text variant="strong">{post.title}</Text>
        <Hint numberOfLines={2}>{post.body}</Hint>
      </Column>
      <Row wrap spread>
        <Row gap="md">
          <Tally icon={arrowUp} label={pluralise(post.votes, 'vote')} />
          <AnswerTally post={post} />
        </Row>
        <Hint variant="caption">{post.authorName}</Hint>
      </Row>
    </ListCard>
  );
}

export function PostList({ segment: type }) {
  const hasForYou = useUser().role === 'lawyer' && type === 'question';
  const unread = useUnreadSubjects('/community');
  const views = hasForYou ? [VIEWS[0], FOR_YOU, ...VIEWS.slice(1)] : VIEWS;
  const { search, empty, controls } = useBrowsing(views, ['area', 'jurisdiction']);
  return (
    <PagedList
      query={usePosts({ type, ...search })}
      header={
        <>
          <ListControls searchLabel={`Search ${type}s`} {...controls} />
          {controls.view.hint && <Hint variant="caption">{controls.view.hint}</Hint>}
        </>
      }
      renderItem={(post) => <PostCard post={post} hasNews={unread.has(post.id)} />}
      empty={{
        icon: commentQuestion,
        title: `No ${type}s yet`,
        hint: 'Post the first one. Verified lawyers and other members can answer.',
        ...empty,
      }}
    />
  );
}
