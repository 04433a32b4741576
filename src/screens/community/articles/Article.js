import gavel from '@iconify-icons/mdi/gavel';
import { lazy, Suspense } from 'react';
import { ARTICLE_KINDS } from '../../../../common/community.js';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Loading } from '../../../components/EmptyState';
import { Column, Divider, Row } from '../../../components/Layout';
import { Heading, Hint, Text } from '../../../components/Text';
import { useTimeZone } from '../../../hooks/useAccount';
import { formatDate } from '../../../utils/dates';
import { dotted } from '../../../utils/lists';

const Markdown = lazy(() => import('./Markdown'));

export function Dateline({ article: { kind, isPublished, publishedAt } }) {
  const zone = useTimeZone();
  return (
    <Hint variant="caption">
      {dotted(ARTICLE_KINDS[kind], isPublished ? formatDate(publishedAt, zone) : 'Draft')}
    </Hint>
  );
}

export function ArticleTags({ article: { tags, practiceAreas } }) {
  if (tags.length + practiceAreas.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {tags.map((tag) => (
        <Badge key={tag} icon={gavel} tone="completed" label={tag} />
      ))}
      {practiceAreas.map((area) => (
        <Badge key={area} label={area} />
      ))}
    </Row>
  );
}

/** An article as its readers see it, in the reader and in the editor's preview. */
export function Article({ article }) {
  return (
    <Card role="article">
      <Column gap="sm">
        <Dateline article={article} />
        <Heading variant="title">{article.title || 'Untitled'}</Heading>
        {Boolean(article.summary) && <Text tone="secondary">{article.summary}</Text>}
        <ArticleTags article={article} />
      </Column>
      <Divider />
      <Suspense fallback={<Loading />}>
        <Markdown>{article.bodyMarkdown}</Markdown>
      </Suspense>
    </Card>
  );
}
