import { toMillis } from '../../common/time.js';

/** A clock that moves only when told to. */
export function createClock(start) {
  let time = toMillis(start);
  return {
    now: () => new Date(time),
    set: (instant) => (time = toMillis(instant)),
    advance: (millis) => (time += millis),
    reset: () => (time = toMillis(start)),
  };
}
