import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Divider, Row } from '../../../components/Layout';
import { ModerationActions } from '../../../components/Moderation';
import { MoreButton } from '../../../components/PagedList';
import { QueryView, usableData } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Hint, Text } from '../../../components/Text';
import { useNextInQueue } from '../../../components/useNextInQueue';
import { useReportedItem, useReportedItems, useReportsOn } from '../../../hooks/useReports';
import { formatAgo } from '../../../utils/dates';
import { ITEM_NAMES } from '../wording';
import { ItemCard } from './Item';

const REPORT_STATES = {
  open: { label: 'Open', tone: 'error' },
  actioned: { label: 'Upheld', tone: 'success' },
  dismissed: { label: 'Dismissed' },
};

function Reports({ query }) {
  const hasNone = query.isSuccess && query.items.length === 0;
  return (
    <Card title="What members said" hint={hasNone && 'Nobody has reported this.'}>
      <QueryView query={query} isPart>
        {() =>
          query.items.map((report) => (
            <Column key={report.id} gap="sm">
              <Divider />
              <Row spread>
                <Hint>{formatAgo(report.createdAt)}</Hint>
                <Badge {...REPORT_STATES[report.state]} />
              </Row>
              <Text>{report.reason}</Text>
            </Column>
          ))
        }
      </QueryView>
      <MoreButton query={query} />
    </Card>
  );
}

export function ReportedItemScreen({ id }) {
  const query = useReportedItem(id);
  const reports = useReportsOn(id);
  const item = usableData(query);
  const next = useNextInQueue({
    id,
    isWaiting: item?.openReports > 0,
    queue: useReportedItems('open'),
    path: '/reports',
  });
  const footer = item && (
    <>
      <Row wrap>
        <ModerationActions item={item} noun={item.kind} isMain />
      </Row>
      {next}
    </>
  );
  return (
    <Screen title={ITEM_NAMES[item?.kind] ?? 'Reported item'} footer={footer}>
      <QueryView query={query}>
        {() => (
          <>
            <ItemCard item={item} />
            <Reports query={reports} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
