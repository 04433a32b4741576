import close from '@iconify-icons/mdi/close';
import contentCopy from '@iconify-icons/mdi/content-copy';
import plus from '@iconify-icons/mdi/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { ChipGroup } from '../../components/Chip';
import { FieldError } from '../../components/form/Field';
import { Input } from '../../components/Input';
import { Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Hint, Text } from '../../components/Text';
import { scaled } from '../../styles/theme';
import { formatClockTime, parseClockTime } from '../../utils/clockTime';
import { MONDAY_FIRST, nextRange, WEEKDAYS } from './weeklyHours';

function TimeInput({ value, onChangeText, ...props }) {
  function showAsRead() {
    const minutes = parseClockTime(value);
    if (!Number.isNaN(minutes) && formatClockTime(minutes) !== value)
      onChangeText(formatClockTime(minutes));
  }
  return (
    <Input
      value={value}
      onChangeText={onChangeText}
      onBlur={showAsRead}
      selectTextOnFocus
      autoCorrect={false}
      style={styles.time}
      {...props}
    />
  );
}

function Range({ name, range, error, onChange, onRemove }) {
  const isInvalid = Boolean(error);
  return (
    <Column gap="xs">
      <Row wrap>
        <TimeInput
          label={`${name} from`}
          value={range.start}
          isInvalid={isInvalid}
          onChangeText={(start) => onChange({ ...range, start })}
        />
        <Hint style={styles.to}>to</Hint>
        <TimeInput
          label={`${name} to`}
          value={range.end}
          isInvalid={isInvalid}
          onChangeText={(end) => onChange({ ...range, end })}
        />
        <IconButton icon={close} size={20} label={`Remove ${name}`} onPress={onRemove} />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

function CopySheet({ weekday, onCopy, onClose }) {
  const [targets, setTargets] = useState([]);
  const options = MONDAY_FIRST.filter((day) => day !== weekday).map((day) => ({
    value: day,
    label: WEEKDAYS[day],
  }));
  function copy() {
    onCopy(targets);
    onClose();
  }
  return (
    <Sheet
      title={`Copy ${WEEKDAYS[weekday]}'s hours`}
      onClose={onClose}
      footer={<Button label="Copy hours" disabled={targets.length === 0} onPress={copy} />}
    >
      <Text>They replace the hours of the days you choose.</Text>
      <ChipGroup label="Days" options={options} value={targets} onChange={setTargets} multiple />
    </Sheet>
  );
}

/** One weekday's ranges. `setHours(days, ranges)` gives those ranges to each of the days. */
export function DayHours({ weekday, ranges, errorAt, setHours }) {
  const [isCopying, setIsCopying] = useState(false);
  const day = WEEKDAYS[weekday];
  const isOpen = ranges.length > 0;
  const change = (changed) => setHours([weekday], changed);
  const add = () => change([...ranges, nextRange(ranges)]);
  return (
    <Column gap="sm" style={isOpen && styles.open}>
      <Row gap="none">
        <Checkbox
          label={day}
          value={isOpen}
          onChange={isOpen ? () => change([]) : add}
          style={styles.grow}
        />
        {isOpen ? (
          <>
            <IconButton
              icon={contentCopy}
              size={20}
              label={`Copy ${day} to other days`}
              onPress={() => setIsCopying(true)}
            />
            <IconButton icon={plus} label={`Add hours on ${day}`} onPress={add} />
          </>
        ) : (
          <Hint>Closed</Hint>
        )}
      </Row>
      {ranges.map((range, position) => (
        <Range
          key={position}
          name={`${day} hours${position > 0 ? ` ${position + 1}` : ''}`}
          range={range}
          error={errorAt(weekday, position)}
          onChange={(changed) => change(ranges.map((each) => (each === range ? changed : each)))}
          onRemove={() => change(ranges.filter((each) => each !== range))}
        />
      ))}
      {isCopying && (
        <CopySheet
          weekday={weekday}
          onCopy={(days) => setHours(days, ranges)}
          onClose={() => setIsCopying(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  time: { flex: 1, minWidth: scaled(80) },
  to: { flexShrink: 0 },
  open: { paddingBottom: 12 },
});
