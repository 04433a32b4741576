import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Input } from '../../components/Input';
import { Column, Divider, Row } from '../../components/Layout';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { FieldError } from '../../components/form/Field';
import { useAvailability } from '../../hooks/usePractice';
import { zoneLabel } from '../../utils/dates';
import { BlockedDates } from './BlockedDates';
import { DayHours } from './DayHours';
import { Clashes, SchedulePreview } from './SchedulePreview';
import { useAvailabilityEditor } from './useAvailabilityEditor';
import { MONDAY_FIRST } from './weeklyHours';

const TITLE = 'Availability';
const LENGTH_LABEL = 'Slot length (minutes)';

function WeeklyHours({ editor: { week, minutes, minutesError, errorAt, edit }, zone }) {
  const setHours = (days, ranges) =>
    edit({ week: week.map((kept, day) => (days.includes(day) ? ranges : kept)) });
  return (
    <Card title="Weekly hours" hint={`In ${zoneLabel(zone)}.`}>
      <Row spread>
        <Text variant="label">{LENGTH_LABEL}</Text>
        <Input
          label={LENGTH_LABEL}
          value={minutes}
          isInvalid={Boolean(minutesError)}
          onChangeText={(text) => edit({ minutes: text })}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.minutes}
        />
      </Row>
      <FieldError message={minutesError} />
      <Column gap="xs">
        {MONDAY_FIRST.map((weekday) => (
          <Fragment key={weekday}>
            <Divider />
            <DayHours
              weekday={weekday}
              ranges={week[weekday]}
              errorAt={errorAt}
              setHours={setHours}
            />
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}

function Editor({ saved }) {
  const editor = useAvailabilityEditor(saved);
  const { schedule, save } = editor;
  const footer = (
    <>
      <ErrorBanner error={editor.saveError} />
      <Button label="Save" needsNetwork isBusy={save.isBusy} onPress={save.run} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <WeeklyHours editor={editor} zone={saved.timeZone} />
      <BlockedDates
        dates={editor.blockedDates}
        zone={saved.timeZone}
        onChange={(blockedDates) => editor.edit({ blockedDates })}
      />
      {schedule && <Clashes schedule={schedule} booked={saved.booked} />}
      <SchedulePreview schedule={schedule} booked={saved.booked} />
    </Screen>
  );
}

export function AvailabilityScreen() {
  const availability = useAvailability();
  if (availability.data) return <Editor saved={availability.data} />;
  return <PlaceholderScreen title={TITLE} query={availability} />;
}

const styles = StyleSheet.create({ minutes: { width: 88, textAlign: 'center' } });
