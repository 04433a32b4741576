import earth from '@iconify-icons/mdi/earth';
import lock from '@iconify-icons/mdi/lock-outline';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { US_JURISDICTIONS } from '../../../../common/jurisdictions.js';
import { TEXT_LIMITS } from '../../../../common/limits.js';
import { POST_SCHEMAS, postKindSchema } from '../../../../common/schemas/community.js';
import { Banner } from '../../../components/Banner';
import { Card, ListCard } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { PlaceholderScreen } from '../../../components/PlaceholderScreen';
import { usableData } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Hint, Text } from '../../../components/Text';
import { EmptyState } from '../../../components/EmptyState';
import { CheckboxField, TextField } from '../../../components/form/Field';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { SuggestField } from '../../../components/form/SuggestField';
import { useForm } from '../../../hooks/useForm';
import { savePost, usePost, useSimilarQuestions } from '../../../hooks/useForum';
import { AreaField } from '../AreaField';
import { POST_TYPES } from '../wording';
import { AnswerTally } from './PostList';

function SimilarQuestions({ form }) {
  const similar = useSimilarQuestions(useWatch({ control: form.control, name: 'title' }));
  if (similar.length === 0) return null;
  return (
    <Column gap="sm">
      <Hint role="status">Similar questions. Your draft is kept while you read them.</Hint>
      {similar.map((post) => (
        <ListCard key={post.id} to={`/posts/${post.id}`}>
          <Text variant="label">{post.title}</Text>
          <AnswerTally post={post} />
        </ListCard>
      ))}
    </Column>
  );
}

function PostEditor({ type, post }) {
  const navigation = useNavigation();
  const isQuestion = type === 'question';
  const optional = isQuestion ? '' : ' (optional)';
  const form = useForm({
    schema: POST_SCHEMAS[type].extend(postKindSchema.shape),
    draftKey: `post:${post?.id ?? type}`,
    defaults: {
      type,
      isAnonymous: false,
      title: post?.title ?? '',
      body: post?.body ?? '',
      practiceArea: post?.practiceArea ?? '',
      jurisdiction: post?.jurisdiction ?? '',
    },
    async onSubmit(fields) {
      const { id } = await savePost(post?.id, fields);
      navigation.popTo('posts/:id', { id });
    },
  });
  return (
    <Screen
      title={post ? `Edit ${type}` : POST_TYPES[type].start.label}
      footer={<SubmitButton form={form} label={post ? 'Save changes' : `Post ${type}`} />}
    >
      <Banner
        icon={earth}
        title="Posts are public"
        message="Every member can read this, and it is not privileged. Leave out names and anything that could be used against you."
      />
      <Card>
        <TextField
          form={form}
          name="title"
          label="Title"
          hint={POST_TYPES[type].titleHint}
          limit={TEXT_LIMITS.postTitle}
        />
        {isQuestion && !post && <SimilarQuestions form={form} />}
        <TextField
          form={form}
          name="body"
          label="Details"
          limit={TEXT_LIMITS.postBody}
          multiline
          rows={6}
        />
        <AreaField
          form={form}
          name="practiceArea"
          label={`Practice area${optional}`}
          isOptional={!isQuestion}
        />
        <SuggestField
          form={form}
          name="jurisdiction"
          label={`Jurisdiction${optional}`}
          hint="The state or country whose law applies."
          source={US_JURISDICTIONS}
        />
        {isQuestion && !post && (
          <CheckboxField
            form={form}
            name="isAnonymous"
            label="Ask without my name"
            hint={'The question and your replies to it will read "Anonymous".'}
          />
        )}
      </Card>
    </Screen>
  );
}

export const AskScreen = () => <PostEditor type="question" />;

export const DiscussScreen = () => <PostEditor type="discussion" />;

export function EditPostScreen({ id }) {
  const query = usePost(id);
  const post = usableData(query);
  if (!post) return <PlaceholderScreen title="Edit your post" query={query} />;
  if (post.isMine) return <PostEditor type={post.type} post={post} />;
  return (
    <Screen title="Edit your post">
      <EmptyState icon={lock} title="Not available" hint="Only its author can edit a post." />
    </Screen>
  );
}
