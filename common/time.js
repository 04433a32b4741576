export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = DAY / MINUTE;

/** Instants are Dates on the server and ISO strings in the app; shared rules take either. */
export const toMillis = (instant) => new Date(instant).getTime();

export const after = (instant, millis) => new Date(toMillis(instant) + millis);
export const before = (instant, millis) => after(instant, -millis);
