import { DateTile } from '../../components/DateTile';
import { Column, Row } from '../../components/Layout';
import { Heading, Text } from '../../components/Text';
import { formatDay, formatTimeRange } from '../../utils/dates';

/** The date tile, day and hours of `span`, with `children` under them. */
export function When({ span, zone, isStrong, children }) {
  return (
    <Row gap="md">
      <DateTile instant={span.startAt} zone={zone} isStrong={isStrong} />
      <Column gap="xs" grow>
        <Heading>{formatDay(span.startAt, zone)}</Heading>
        <Text>{formatTimeRange(span, zone)}</Text>
        {children}
      </Column>
    </Row>
  );
}
