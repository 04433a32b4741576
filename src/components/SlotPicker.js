import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDay, formatTime, inZone, zoneLabel } from '../utils/dates';
import { ChipGroup } from './Chip';
import { DateTile } from './DateTile';
import { Column, Row } from './Layout';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

/** The starts of `slots`, in one list for each day of `zone`. */
function startsByDay(slots, zone) {
  const days = [];
  let dayEnd = -Infinity;
  for (const { startAt } of slots) {
    if (new Date(startAt) > dayEnd) {
      dayEnd = inZone(startAt, zone).endOf('day').toMillis();
      days.push([]);
    }
    days.at(-1).push(startAt);
  }
  return days;
}

function timeOptions(starts, zone) {
  // When the clocks go back, two slots can read the same without their zone.
  const clocksChange = inZone(starts[0], zone).offset !== inZone(starts.at(-1), zone).offset;
  return starts.map((value) => ({
    value,
    label:
      formatTime(value, zone) + (clocksChange ? ` ${inZone(value, zone).offsetNameShort}` : ''),
  }));
}

/** Days, then the times of one day. `slots` must not be empty; `value` is a slot's `startAt`. */
export function SlotPicker({ slots, zone, value, onChange, ref }) {
  const days = useMemo(() => startsByDay(slots, zone), [slots, zone]);
  const [tapped, setTapped] = useState(null);
  const browsed = tapped ?? value;
  const dayOf = (start) => formatDay(start, zone);
  const shown = days.find(([first]) => browsed && dayOf(first) === dayOf(browsed)) ?? days[0];
  return (
    <Column>
      <Row wrap gap="xs" role="tablist" aria-label="Day">
        {days.map((day) => (
          <Touchable
            key={dayOf(day[0])}
            role="tab"
            aria-selected={day === shown}

            onPress={() => setTapped(day[0])}
          >
            <DateTile instant={day[0]} zone={zone} isStrong={day === shown} />
          </Touchable>
        ))}
      </Row>
      <Column gap="sm">
        <Text variant="label">{dayOf(shown[0])}</Text>
        <ChipGroup
          ref={ref}
          label="Time"
          options={timeOptions(shown, zone)}
          value={value}
          onChange={onChange}
          chipStyle={styles.time}
        />
        <Hint>{`Shown in ${zoneLabel(zone)} (${inZone(shown[0], zone).offsetNameShort})`}</Hint>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 100 } });
