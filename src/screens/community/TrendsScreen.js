import chartBar from '@iconify-icons/mdi/chart-bar';
import { View } from 'react-native';
import { pluralise } from '../../../common/text.js';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Hint } from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import { useTrends } from '../../hooks/useForum';
import { makeStyles, radii } from '../../styles/theme';
import { formatDate } from '../../utils/dates';

const TALLEST_BAR = 56;

const shortCount = (count) => (count < 1000 ? count : `${Math.round(count / 1000)}k`);

function WeeklyBars({ weeks, counts }) {
  const styles = useStyles();
  const peak = Math.max(...counts);
  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={`Questions in each week, oldest first: ${counts.join(', ')}`}
    >
      <Row gap="xs" style={styles.chart}>
        {counts.map((count, index) => (
          <Column key={weeks[index]} gap="none" grow>
            {count > 0 && (
              <Hint variant="caption" center numberOfLines={1}>
                {shortCount(count)}
              </Hint>
            )}
            <View
              style={
                count > 0 ? [styles.bar, { height: (count / peak) * TALLEST_BAR }] : styles.none
              }
            />
          </Column>
        ))}
      </Row>
      <Row spread>
        <Hint variant="caption">{formatDate(weeks[0], 'UTC')}</Hint>
        <Hint variant="caption">This week so far</Hint>
      </Row>
    </Column>
  );
}

function Trends({ weeks, areas }) {
  const ownAreas = useUser().lawyerProfile?.practiceAreas ?? [];
  const isOwn = ({ practiceArea }) => ownAreas.includes(practiceArea);
  if (areas.length === 0) {
    return (
      <EmptyState
        icon={chartBar}
        title="No trends yet"
        hint="Each practice area gets a chart here once members ask about it."
      />
    );
  }
  return (
    <>
      <Hint>{`Questions that members asked in each of the last ${weeks.length} weeks.`}</Hint>
      {[...areas]
        .sort((a, b) => isOwn(b) - isOwn(a))
        .map((area) => (
          <Card
            key={area.practiceArea}
            gap="sm"
            title={area.practiceArea}
            hint={pluralise(area.total, 'question')}
            accessory={isOwn(area) && <Badge tone="info" label="Your area" />}
          >
            <WeeklyBars weeks={weeks} counts={area.counts} />
          </Card>
        ))}
    </>
  );
}

export function TrendsScreen() {
  return (
    <Screen title="Trends">
      <QueryView query={useTrends()}>{(trends) => <Trends {...trends} />}</QueryView>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  chart: { alignItems: 'flex-end' },
  bar: {
    minHeight: 2,
    borderTopLeftRadius: radii.sm,
    borderTopRightRadius: radii.sm,
    backgroundColor: colors.primary,
  },
  none: { height: 2, backgroundColor: colors.border },
}));
