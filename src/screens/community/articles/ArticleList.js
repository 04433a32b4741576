import bookOpen from '@iconify-icons/mdi/book-open-page-variant-outline';
import newspaper from '@iconify-icons/mdi/newspaper-variant-outline';
import { CASE_OUTCOMES } from '../../../../common/community.js';
import { ListCard } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { PagedList } from '../../../components/PagedList';
import { Hint, Text } from '../../../components/Text';
import { useUser } from '../../../hooks/useAccount';
import { useArticles } from '../../../hooks/useArticles';
import { ListControls, useBrowsing } from '../Browsing';
import { ArticleTags, Dateline } from './Article';

const SECTIONS = {
  news: { icon: newspaper, title: 'No news yet' },
  guides: { icon: bookOpen, title: 'No guides or FAQs yet' },
};

const OUTCOMES = {
  label: CASE_OUTCOMES,
  search: { tag: CASE_OUTCOMES },
  empty: { title: 'No case outcomes yet' },
};

const FOLLOWING = {
  label: 'Following',
  search: { only: 'following' },
  empty: { title: 'Nothing in the areas you follow' },
};

const DRAFTS = { label: 'Drafts', search: { only: 'drafts' }, empty: { title: 'No drafts' } };

function ArticleCard({ article }) {
  return (
    <ListCard to={`/articles/${article.id}`}>
      <Column gap="xs">
        <Dateline article={article} />
        <Text variant="strong">{article.title}</Text>
        {article.summary && <Hint numberOfLines={3}>{article.summary}</Hint>}
      </Column>
      <ArticleTags article={article} />
    </ListCard>
  );
}

export function ArticleList({ segment: section }) {
  const isModerator = useUser().role === 'moderator';
  const views = [
    { label: 'All' },
    section === 'news' && OUTCOMES,
    isModerator ? DRAFTS : FOLLOWING,
  ];
  const { search, empty, controls } = useBrowsing(views.filter(Boolean), ['area']);
  const hint = isModerator
    ? 'What you write stays under Drafts until you publish it.'
    : 'Follow a practice area to be told when something is published.';
  return (
    <PagedList
      query={useArticles({ section, ...search })}
      header={<ListControls searchLabel={`Search ${section}`} {...controls} />}
      renderItem={(article) => <ArticleCard article={article} />}
      empty={{ ...SECTIONS[section], hint, ...empty }}
    />
  );
}
