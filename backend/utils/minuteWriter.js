import { DAY, MINUTE, MINUTES_PER_DAY } from '../../common/time.js';

const isoParts = (millis) => new Date(millis).toISOString().split('T');

const TIMES = Array.from({ length: MINUTES_PER_DAY }, (_, minute) => isoParts(minute * MINUTE)[1]);

/** Writes whole minutes as JSON writes Dates, which would be most of the cost of listing slots. */
export function createMinuteWriter() {
  const dates = {};
  return (millis) => {
    const date = (dates[Math.floor(millis / DAY)] ??= isoParts(millis)[0]);
    return `${date}T${TIMES[(millis % DAY) / MINUTE]}`;
  };
}
