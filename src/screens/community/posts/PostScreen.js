import comment from '@iconify-icons/mdi/comment-outline';
import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { pluralise } from '../../../../common/text.js';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { ModerationState } from '../../../components/Moderation';
import { PagedList } from '../../../components/PagedList';
import { QueryPlaceholder, usableData } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Heading, Hint, Text } from '../../../components/Text';
import { useAnswers, usePost, withdrawPost } from '../../../hooks/useForum';
import { dotted } from '../../../utils/lists';
import { ITEM_NAMES, POST_TYPES } from '../wording';
import { AnswerCard } from './AnswerCard';
import { AnswerSheet } from './AnswerSheet';
import { Byline } from './Byline';
import { ContributionActions } from './ContributionActions';

function OpeningPost({ post }) {
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const subject = dotted(post.practiceArea, post.jurisdiction);
  return (
    <Card>
      <ModerationState item={post} />
      <Column gap="xs">
        {subject !== '' && <Hint>{subject}</Hint>}
        <Heading variant="heading">{post.title}</Heading>
      </Column>
      {post.isWithdrawn ? (
        <Hint>
          Its author took it back. What others wrote stays, and nothing more can be added.
        </Hint>
      ) : (
        <>
          <Byline item={post} />
          <Text selectable>{post.body}</Text>
          <ContributionActions
            item={post}
            noun={post.type}
            onEdit={() => linkTo(`/posts/${post.id}/edit`)}
            onWithdraw={() => withdrawPost(post).then(() => navigation.popTo('community'))}
          />
        </>
      )}
    </Card>
  );
}

function Thread({ post, answers }) {
  const words = POST_TYPES[post.type];
  return (
    <PagedList
      query={answers}
      header={
        <>
          <OpeningPost post={post} />
          {post.answerCount > 0 && (
            <Heading>{pluralise(post.answerCount, words.answer, words.answers)}</Heading>
          )}
        </>
      }
      renderItem={(answer) => <AnswerCard post={post} answer={answer} />}
      empty={{
        icon: comment,
        title: `No ${words.answers} yet`,
        hint: post.isMine ? 'You will be told when one arrives.' : 'Yours could be the first.',
        ...(post.isWithdrawn && { title: `No ${words.answers}`, hint: 'None is left to read.' }),
      }}
    />
  );
}

export function PostScreen({ id }) {
  const query = usePost(id);
  const answers = useAnswers(id);
  const [isAnswering, setIsAnswering] = useState(false);
  const post = usableData(query);
  const footer = post?.status === 'visible' && !post.isWithdrawn && (
    <Button label={POST_TYPES[post.type].write} needsNetwork onPress={() => setIsAnswering(true)} />
  );
  return (
    <Screen title={ITEM_NAMES[post?.type] ?? 'Post'} scrolls={false} footer={footer}>
      {post ? <Thread post={post} answers={answers} /> : <QueryPlaceholder query={query} />}
      {post && isAnswering && <AnswerSheet post={post} onClose={() => setIsAnswering(false)} />}
    </Screen>
  );
}
