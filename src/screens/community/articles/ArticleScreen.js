import magnify from '@iconify-icons/mdi/magnify';
import { useNavigation } from '@react-navigation/native';
import { NOT_ADVICE, ARTICLE_KINDS } from '../../../../common/community.js';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Menu, MenuItem } from '../../../components/Menu';
import { QueryView, usableData } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Hint } from '../../../components/Text';
import { useUser } from '../../../hooks/useAccount';
import { deleteDraft, togglePublished, useArticle } from '../../../hooks/useArticles';
import { askToConfirm } from '../../../stores/confirmStore';
import { searchInArea } from '../../../stores/findStore';
import { Article } from './Article';

const PUBLISH = {
  title: 'Publish this article?',
  message: 'Every member will see it. Those who follow its areas are told, the first time only.',
  confirmLabel: 'Publish',
};

const UNPUBLISH = {
  title: 'Unpublish this article?',
  message: 'It goes back to Drafts, where only moderators see it.',
  confirmLabel: 'Unpublish',
  isDanger: true,
};

function EditorialActions({ article }) {
  const question = article.isPublished ? UNPUBLISH : PUBLISH;
  return (
    <Row wrap>
      <Button grow kind="secondary" label="Edit" to={`/articles/${article.id}/edit`} />
      <Button
        grow
        needsNetwork
        kind={article.isPublished ? 'caution' : 'primary'}
        label={question.confirmLabel}
        onPress={() => askToConfirm({ ...question, onConfirm: () => togglePublished(article) })}
      />
    </Row>
  );
}

function DraftBanner({ article }) {
  const navigation = useNavigation();
  const askToDelete = () =>
    askToConfirm({
      title: 'Delete this draft?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDanger: true,
      onConfirm: () => deleteDraft(article).then(() => navigation.popTo('community')),
    });
  return (
    <Banner tone="warning" message="This is a draft. Only moderators can see it.">
      <Button kind="plain" label="Delete draft" needsNetwork onPress={askToDelete} />
    </Banner>
  );
}

const linkToLawyers = (area) => ({
  icon: magnify,
  label: `Find ${area} lawyers`,
  to: '/find',
  onPress: () => searchInArea(area),
});

export function ArticleScreen({ id }) {
  const { role } = useUser();
  const query = useArticle(id);
  const article = usableData(query);
  const [firstArea, ...otherAreas] = role === 'client' && article ? article.practiceAreas : [];
  const footer =
    role === 'moderator'
      ? article && <EditorialActions article={article} />
      : firstArea && <Button {...linkToLawyers(firstArea)} />;
  return (
    <Screen title={ARTICLE_KINDS[article?.kind] ?? 'Article'} footer={footer}>
      <QueryView query={query}>
        {({ isPublished }) => (
          <>
            {!isPublished && <DraftBanner article={article} />}
            <Article article={article} />
            {otherAreas.length > 0 && (
              <Menu>
                {otherAreas.map((area) => (
                  <MenuItem key={area} {...linkToLawyers(area)} />
                ))}
              </Menu>
            )}
            <Hint variant="caption" center>
              {NOT_ADVICE}
            </Hint>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
