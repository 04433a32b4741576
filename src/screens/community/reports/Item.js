import eyeOff from '@iconify-icons/mdi/eye-off-outline';
import flag from '@iconify-icons/mdi/flag-outline';
import { pluralise } from '../../../../common/text.js';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { HiddenBanner } from '../../../components/Moderation';
import { Stars } from '../../../components/Rating';
import { Hint, Text } from '../../../components/Text';
import { formatAgo } from '../../../utils/dates';
import { dotted } from '../../../utils/lists';
import { ITEM_NAMES } from '../wording';

export function ItemBadges({ item: { status, openReports } }) {
  if (status === 'visible' && !openReports) return null;
  return (
    <Row wrap gap="xs">
      {openReports > 0 && (
        <Badge icon={flag} tone="error" label={pluralise(openReports, 'open report')} />
      )}
      {status === 'hidden' && <Badge icon={eyeOff} tone="warning" label="Hidden" />}
    </Row>
  );
}

const headlineOf = ({ kind, title, lawyerName }) =>
  ({ answer: title && `Re: ${title}`, review: `Review of ${lawyerName}` })[kind] ?? title;

/** A post, answer or review, apart from its thread or profile. */
export function ItemText({ item, ...bodyProps }) {
  const headline = headlineOf(item);
  return (
    <Column gap="xs">
      <Hint variant="caption">
        {dotted(
          ITEM_NAMES[item.kind],
          item.authorName,
          formatAgo(item.createdAt),
          item.editedAt && `edited ${formatAgo(item.editedAt)}`,
        )}
      </Hint>
      {headline && <Text variant="strong">{headline}</Text>}
      {item.stars && <Stars stars={item.stars} />}
      {item.body !== '' && <Text {...bodyProps}>{item.body}</Text>}
    </Column>
  );
}

export function ItemCard({ item }) {
  const place = item.postId
    ? { label: 'Open the thread', to: `/posts/${item.postId}` }
    : { label: "Open the lawyer's profile", to: `/lawyers/${item.lawyerId}` };
  return (
    <Card>
      <HiddenBanner item={item} />
      <ItemText item={item} selectable />
      <Row>
        <Button kind="plain" {...place} />
      </Row>
    </Card>
  );
}
