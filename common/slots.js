import { IANAZone } from 'luxon';
import { DAY, HOUR, MINUTE, toMillis } from './time.js';

export const BOOKING_NOTICE = 2 * HOUR;
export const BOOKING_HORIZON = 14 * DAY;

// A "wall" time below is a local date and time, held as the milliseconds it would be in UTC.

const MAX_KNOWN_OFFSETS = 20_000;
const knownOffsets = new Map();

// A page of lawyers asks about the same few instants, and each look-up is slow.
function offsetAt(timeZone, instant) {
  const key = `${timeZone} ${instant}`;
  if (knownOffsets.size > MAX_KNOWN_OFFSETS) knownOffsets.clear();
  if (!knownOffsets.has(key))
    knownOffsets.set(key, IANAZone.create(timeZone).offset(instant) * MINUTE);
  return knownOffsets.get(key);
}

const startOfDay = (wall) => Math.floor(wall / DAY) * DAY;

/**
 * Turns wall times into instants between two instants a few weeks apart at most, a span in which
 * clocks change once or not at all.
 */
function wallClock(timeZone, from, to) {
  const earlier = offsetAt(timeZone, from);
  const later = offsetAt(timeZone, to);
  if (earlier === later) return (wall) => wall - earlier;

  let unchanged = from;
  let changed = to;
  while (changed - unchanged > MINUTE) {
    const middle = unchanged + Math.floor((changed - unchanged) / 2 / MINUTE) * MINUTE;
    if (offsetAt(timeZone, middle) === earlier) unchanged = middle;
    else changed = middle;
  }
  // The earlier offset takes a repeated time's first instant and moves a skipped time forward.
  const firstPlainWall = changed + Math.max(earlier, later);
  return (wall) => wall - (wall < firstPlainWall ? earlier : later);
}

/** Wall times that surely enclose two instants a few days apart, even if the clocks change. */
export function wallSpan(timeZone, from, to) {
  const offsets = [startOfDay(from) - DAY, startOfDay(to) + 2 * DAY].map((day) =>
    offsetAt(timeZone, day),
  );
  return [from + Math.min(...offsets), to + Math.max(...offsets)];
}

/** The weekly ranges as instants, in order, for every unblocked day that could touch the span. */
function openRanges({ timeZone, rules, blockedDates }, from, to) {
  const firstDay = startOfDay(from) - DAY;
  const lastDay = startOfDay(to) + DAY;
  const toInstant = wallClock(timeZone, firstDay - DAY, lastDay + 2 * DAY);
  const blocked = new Set(blockedDates.map(toMillis));
  const inOrder = [...rules].sort((a, b) => a.startMin - b.startMin);
  const ranges = [];
  for (let day = firstDay; day <= lastDay; day += DAY) {
    if (blocked.has(day)) continue;
    const weekday = new Date(day).getUTCDay();
    for (const rule of inOrder) {
      if (rule.weekday !== weekday) continue;
      ranges.push({
        start: toInstant(day + rule.startMin * MINUTE),
        end: toInstant(day + rule.endMin * MINUTE),
        step: rule.slotMinutes * MINUTE,
      });
    }
  }
  return ranges;
}

const toSpan = ({ startAt, endAt }) => ({ start: toMillis(startAt), end: toMillis(endAt) });

/**
 * The slots on offer at `now`, in order, as `{start, end}` in milliseconds.
 * `schedule` is `{timeZone, rules, blockedDates}`; `booked` lists the live appointments.
 */
export function openSlots(schedule, booked, now, limit = Infinity) {
  const earliest = toMillis(now) + BOOKING_NOTICE;
  const horizon = toMillis(now) + BOOKING_HORIZON;
  const busy = booked.map(toSpan).sort((a, b) => a.start - b.start);
  const slots = [];
  let nextBusy = 0;
  let previousEnd = -Infinity;
  for (const range of openRanges(schedule, earliest, horizon)) {
    for (let start = range.start; start + range.step <= range.end; start += range.step) {
      // A skipped hour can push one range into the next.
      if (start < previousEnd) continue;
      const end = start + range.step;
      previousEnd = end;
      while (nextBusy < busy.length && busy[nextBusy].end <= start) nextBusy += 1;
      const isTaken = nextBusy < busy.length && busy[nextBusy].start < end;
      if (!isTaken && start >= earliest && start < horizon) slots.push({ start, end });
      if (slots.length === limit) return slots;
    }
  }
  return slots;
}

/** Whether an appointment lies wholly within the schedule's open hours. */
export function fitsSchedule(schedule, appointment) {
  const { start, end } = toSpan(appointment);
  let coveredTo = start;
  for (const range of openRanges(schedule, start, end)) {
    if (range.start <= coveredTo) coveredTo = Math.max(coveredTo, range.end);
  }
  return coveredTo >= end;
}

/** A test of whether a slot overlaps none of `booked`. */
export function isClearOf(booked) {
  const busy = booked.map(toSpan);
  return ({ start, end }) => busy.every((span) => span.end <= start || end <= span.start);
}

/** The open slots, each cut or stretched to `length`, leaving out those that then do not fit. */
export function slotsOfLength(schedule, booked, now, length) {
  const isFree = isClearOf(booked);
  return openSlots(schedule, booked, now).flatMap(({ start, end }) => {
    const slot = { start, end: start + length };
    const fits =
      slot.end <= end ||
      (isFree(slot) && fitsSchedule(schedule, { startAt: start, endAt: slot.end }));
    return fits ? slot : [];
  });
}
