import { statSync, utimesSync, writeFileSync } from 'node:fs';
import { createClock } from '../../../dev/standIns/clock.js';

// One clock for several processes: the time is a file's modification time, in whole seconds.

export function leadClock(file, start) {
  const clock = createClock(start);
  function set(instant) {
    clock.set(instant);
    utimesSync(file, 0, clock.now());
  }
  writeFileSync(file, '');
  set(start);
  return { now: clock.now, set };
}

export const followClock = (file) => ({ now: () => statSync(file).mtime });
