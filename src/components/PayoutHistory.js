import { formatMoney } from '../../common/money.js';
import { useTimeZone } from '../hooks/useAccount';
import { formatDate } from '../utils/dates';
import { Card } from './Card';
import { Row } from './Layout';
import { MoreButton } from './PagedList';
import { QueryView } from './QueryView';
import { Hint, Text } from './Text';

export function PayoutHistory({ query }) {
  const zone = useTimeZone();
  return (
    <Card title="Payouts made" gap="sm">
      <QueryView query={query} isPart>
        {() =>
          query.items.length === 0 ? (
            <Hint>None yet.</Hint>
          ) : (
            query.items.map(({ id, createdAt, amountCents, currency }) => (
              <Row key={id} spread>
                <Text>{formatDate(createdAt, zone)}</Text>
                <Text variant="strong">{formatMoney(amountCents, currency)}</Text>
              </Row>
            ))
          )
        }
      </QueryView>
      <MoreButton query={query} />
    </Card>
  );
}
