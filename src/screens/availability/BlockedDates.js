import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { lazy, Suspense, useState } from 'react';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { RemovableChip } from '../../components/Chip';
import { Loading } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { Hint, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles, radii, TOUCH_SIZE } from '../../styles/theme';
import { formatDate, formatDay, formatMonth, inZone } from '../../utils/dates';
import { toggled } from '../../utils/lists';
import { WEEKDAYS } from './weeklyHours';

const Calendar = lazy(async () => ({ default: (await import('react-native-calendars')).Calendar }));

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

function WeekdayNames() {
  const styles = useStyles();
  return (
    <Row gap="none" aria-hidden>
      {WEEKDAYS.map((name) => (
        <Hint key={name} center style={styles.weekday}>
          {name.slice(0, 3)}
        </Hint>
      ))}
    </Row>
  );
}

// The calendar's own days and arrows are too small for a thumb, and have no names for readers.
function Day({ date, state, marking, onPress }) {
  const styles = useStyles();
  const isBlocked = Boolean(marking?.selected);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isBlocked}
      aria-label={`Block ${formatDay(date.dateString, 'UTC')}`}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={[styles.day, isBlocked && styles.blocked]}
    >
      <Text tone={isBlocked ? 'onPrimary' : state === 'disabled' ? 'secondary' : 'text'}>
        {date.day}
      </Text>
    </Touchable>
  );
}

export function BlockedDates({ dates, zone, onChange }) {
  const styles = useStyles();
  const [today] = useState(() => inZone(Date.now(), zone));
  const [monthsAhead, setMonthsAhead] = useState(0);
  const month = today.plus({ months: monthsAhead });
  return (
    <Card title="Blocked dates" hint="Tap the days on which you take no bookings.">
      <Column gap="xs">
        <Row spread>
          <IconButton
            icon={chevronLeft}
            label="Previous month"
            disabled={monthsAhead === 0}
            onPress={() => setMonthsAhead(monthsAhead - 1)}
          />
          <Text variant="strong" aria-live="polite">
            {formatMonth(month, zone)}
          </Text>
          <IconButton
            icon={chevronRight}
            label="Next month"
            onPress={() => setMonthsAhead(monthsAhead + 1)}
          />
        </Row>
        <Suspense fallback={<Loading />}>
          <Calendar
            initialDate={month.toISODate()}
            minDate={today.toISODate()}
            markedDates={Object.fromEntries(dates.map((date) => [date, { selected: true }]))}
            onDayPress={({ dateString }) => onChange(toggled(dates, dateString).sort())}
            hideExtraDays
            customHeader={WeekdayNames}
            dayComponent={Day}
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
        </Suspense>
      </Column>
      {dates.length > 0 && (
        <Row wrap>
          {dates.map((date) => (
            <RemovableChip
              key={date}
              label={formatDate(date, 'UTC')}
              onRemove={() => onChange(toggled(dates, date))}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1 },
  day: {
    width: '100%',
    maxWidth: 56,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  blocked: { backgroundColor: colors.primary },
}));
