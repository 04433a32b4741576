import { formatCount } from '../../../common/text.js';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Hint } from '../../components/Text';
import { STATUSES, statusOf } from './statuses';

export function CitationSummary({ citations }) {
  if (citations.length === 0) return null;
  const counted = Object.values(STATUSES)
    .map((status) => ({
      ...status,
      count: citations.filter((citation) => statusOf(citation) === status).length,
    }))
    .filter(({ count }) => count > 0);
  return (
    <Column gap="sm">
      <Row wrap>
        {counted.map(({ label, count, tone, icon }) => (
          <Badge key={label} label={`${label}: ${formatCount(count)}`} tone={tone} icon={icon} />
        ))}
      </Row>
      {citations.some(({ status }) => status === 'verified') && (
        <Hint>“Verified” means that it matches this library, not that it is still good law.</Hint>
      )}
    </Column>
  );
}
