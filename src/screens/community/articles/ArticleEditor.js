import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ARTICLE_KINDS, CASE_OUTCOMES } from '../../../../common/community.js';
import { TEXT_LIMITS } from '../../../../common/limits.js';
import { articleSchema } from '../../../../common/schemas/community.js';
import { Card } from '../../../components/Card';
import { PlaceholderScreen } from '../../../components/PlaceholderScreen';
import { usableData } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Segments } from '../../../components/Segments';
import { ChoiceField, TextField } from '../../../components/form/Field';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { saveArticle, useArticle } from '../../../hooks/useArticles';
import { useForm } from '../../../hooks/useForm';
import { useCommunityStore } from '../../../stores/communityStore';
import { AreaField } from '../AreaField';
import { Article } from './Article';

const KINDS = Object.entries(ARTICLE_KINDS).map(([value, label]) => ({ value, label }));

const MODES = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
];

function Fields({ form }) {
  return (
    <Card>
      <ChoiceField form={form} name="kind" label="Kind" options={KINDS} />
      <TextField form={form} name="title" label="Title" limit={TEXT_LIMITS.postTitle} />
      <TextField
        form={form}
        name="summary"
        label="Summary (optional)"
        hint="Shown in lists and under the title."
        limit={TEXT_LIMITS.articleSummary}
      />
      <TextField
        form={form}
        name="bodyMarkdown"
        label="Text"
        hint="Markdown: ## Heading, **bold**, - list, [link](https://…). HTML and images are not shown."
        limit={TEXT_LIMITS.articleBody}
        multiline
        style={styles.text}
      />
      <AreaField
        form={form}
        name="practiceAreas"
        label="Practice areas"
        hint="Their followers are told when you publish."
        multiple
      />
      <ChoiceField form={form} name="tags" label="Tags" options={[CASE_OUTCOMES]} multiple />
    </Card>
  );
}

function ArticleEditor({ title, article }) {
  const navigation = useNavigation();
  const [mode, setMode] = useState('write');
  const [isStale, setIsStale] = useState(false);
  const form = useForm({
    schema: articleSchema,
    draftKey: `article:${article.id ?? 'new'}`,
    defaults: { ...article, summary: article.summary ?? '' },
    async onSubmit({ revision, ...fields }) {
      try {
        const { id } = await saveArticle(article.id, isStale ? fields : { ...fields, revision });
        navigation.popTo('articles/:id', { id });
      } catch (error) {
        setIsStale(error.code === 'stale');
        throw error;
      }
    },
  });

  // A field's error can only be seen beside the field.
  function save() {
    setMode('write');
    form.submit();
  }
  const saveLabel = article.isPublished ? 'Save changes' : 'Save draft';
  return (
    <Screen
      title={title}
      footer={
        <SubmitButton
          form={form}
          label={isStale ? 'Replace their version' : saveLabel}
          onPress={save}
        />
      }
    >
      <Segments label="Editor" options={MODES} value={mode} onChange={setMode} />
      {mode === 'write' ? <Fields form={form} /> : <Article article={form.getValues()} />}
    </Screen>
  );
}

export function NewArticleScreen() {
  const kind = useCommunityStore(({ segment }) => (segment === 'guides' ? 'guide' : 'news'));
  const blank = { kind, title: '', bodyMarkdown: '', practiceAreas: [], tags: [] };
  return <ArticleEditor title="New article" article={blank} />;
}

export function EditArticleScreen({ id }) {
  const query = useArticle(id);
  const article = usableData(query);
  if (article) return <ArticleEditor title="Edit article" article={article} />;
  return <PlaceholderScreen title="Edit article" query={query} />;
}

const styles = StyleSheet.create({ text: { minHeight: 320 } });
