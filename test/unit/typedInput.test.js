import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatClockTime, parseClockTime } from '../../src/utils/clockTime.js';
import { parseCoordinates } from '../../src/utils/coordinates.js';

test('clock times are read as people type them', () => {
  const expected = {
    9: 540,
    '9:30': 570,
    '9.30 a.m.': 570,
    '5 PM': 1020,
    1730: 1050,
    noon: 720,
    '12am': 0,
    '24:00': 1440,
    '24:30': NaN,
    '13pm': NaN,
    '9:75': NaN,
    '': NaN,
  };
  for (const [text, minutes] of Object.entries(expected))
    assert.equal(parseClockTime(text), minutes, text);
});

test('every end time reads back as itself, midnight included', () => {
  for (let minutes = 1; minutes <= 1440; minutes += 1) {
    assert.equal(parseClockTime(formatClockTime(minutes), { isEnd: true }), minutes);
  }
});

test('coordinates are read as maps copy them', () => {
  for (const text of [
    '40.71, -74.01',
    '40.71,-74.01',
    '(40.71 −74.01)',
    '40.71° N, 74.01° W',
    '40,71; -74,01',
  ]) {
    assert.deepEqual(parseCoordinates(text), { lat: 40.71, lng: -74.01 }, text);
  }
  for (const text of ['40.71', '40,71', 'Albany']) assert.equal(parseCoordinates(text), null);
});
