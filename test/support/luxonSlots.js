import { DateTime } from 'luxon';

/** The slot rules written the plain way, with a luxon object for every slot. */
export function slotStartsByLuxon({ timeZone, rules }, nowMillis) {
  const now = DateTime.fromMillis(nowMillis, { zone: timeZone });
  const [earliest, horizon] = [now.plus({ hours: 2 }), now.plus({ hours: 14 * 24 })];
  const starts = [];
  for (let days = -1; days <= 15; days += 1) {
    const day = DateTime.utc(now.year, now.month, now.day).plus({ days });
    const instantAt = (minutes) =>
      DateTime.min(
        ...DateTime.fromObject(day.plus({ minutes }).toObject(), {
          zone: timeZone,
        }).getPossibleOffsets(),
      );
    for (const { weekday, startMin, endMin, slotMinutes: minutes } of rules) {
      if (weekday !== day.weekday % 7) continue;
      const lastStart = instantAt(endMin).minus({ minutes });
      for (let start = instantAt(startMin); start <= lastStart; start = start.plus({ minutes })) {
        if (start >= earliest && start < horizon) starts.push(start.toMillis());
      }
    }
  }
  return starts;
}
