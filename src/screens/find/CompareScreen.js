import { StyleSheet } from 'react-native';
import { MAX_COMPARED } from '../../../common/limits.js';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Divider, Row } from '../../components/Layout';
import { QueryView } from '../../components/QueryView';
import { Rating } from '../../components/Rating';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTimeZone } from '../../hooks/useAccount';
import { useSeveralLawyers } from '../../hooks/useLawyers';
import { spacing } from '../../styles/theme';
import { formatConsultation, formatFee, formatNextOpening } from '../../utils/lawyers';

const asText = (read) => (lawyer, zone) => renderLines([read(lawyer, zone)].flat());

const renderLines = (lines) =>
  lines.map((line) => (
    <Text key={line} variant="small">
      {line}
    </Text>
  ));

const FACTS = {
  Rating: ({ ratingAvg, ratingCount }) => (
    <Rating ratingAvg={ratingAvg} ratingCount={ratingCount} />
  ),
  Consultation: asText(formatConsultation),
  Fee: asText(formatFee),
  'Next open time': asText(formatNextOpening),
  'Practice areas': asText(({ practiceAreas }) => practiceAreas),
  'Verified in': asText(({ licences }) => licences.map(({ jurisdiction }) => jurisdiction)),
  Languages: asText(({ languages }) => languages),
  City: asText(({ city }) => city),
};

function SideBySide({ lawyers, children }) {
  return (
    <Row top>
      {lawyers.map((lawyer) => (
        <Column key={lawyer.id} gap="xs" grow role="group" aria-label={lawyer.displayName}>
          {children(lawyer)}
        </Column>
      ))}
    </Row>
  );
}

export function CompareScreen({ ids = '' }) {
  const zone = useTimeZone();
  const query = useSeveralLawyers(
    [...new Set(ids.split('.'))].filter(Boolean).slice(0, MAX_COMPARED),
  );
  return (
    <Screen title="Compare">
      <QueryView query={query}>
        {(lawyers) => (
          <Card>
            <SideBySide lawyers={lawyers}>
              {({ id, displayName, photoUrl }) => (
                <Touchable to={`/lawyers/${id}`} style={styles.person}>
                  <Avatar name={displayName} photoUrl={photoUrl} />
                  <Text variant="label">{displayName}</Text>
                </Touchable>
              )}
            </SideBySide>
            {Object.entries(FACTS).map(([label, render]) => (
              <Column key={label} gap="sm">
                <Divider />
                <Heading variant="label" tone="secondary">
                  {label}
                </Heading>
                <SideBySide lawyers={lawyers}>{(lawyer) => render(lawyer, zone)}</SideBySide>
              </Column>
            ))}
            <SideBySide lawyers={lawyers}>
              {({ id }) => <Button label="Book" needsNetwork to={`/lawyers/${id}/book`} />}
            </SideBySide>
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ person: { gap: spacing.sm } });
