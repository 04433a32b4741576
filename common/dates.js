import { DateTime } from 'luxon';

export const inZone = (instant, zone) =>
  DateTime.fromJSDate(new Date(instant), { zone }).setLocale('en-US');

export const formatter = (pattern) => (instant, zone) => inZone(instant, zone).toFormat(pattern);

export const formatDateTime = formatter("ccc, LLL d 'at' h:mm a ZZZZ");
