import sql from 'sql-template-tag';
import { IS_LIVE, endsAfter } from '../appointments/appointments.js';

/** The weekly rules, blocked dates and live appointments ending after `now` of the user `u`. */
export const scheduleColumns = (now) => sql`
  (
    SELECT coalesce(json_agg(json_build_object('weekday', weekday, 'startMin', start_min,
      'endMin', end_min, 'slotMinutes', slot_minutes) ORDER BY weekday, start_min), '[]')
    FROM availability_rules WHERE lawyer_id = u.id
  ) AS rules,
  (
    SELECT coalesce(json_agg(date ORDER BY date), '[]') FROM blocked_dates WHERE lawyer_id = u.id
  ) AS blocked_dates,
  (
    SELECT coalesce(json_agg(json_build_object('id', id, 'startAt', start_at, 'endAt', end_at,
      'isPresented', presented_at IS NOT NULL) ORDER BY start_at), '[]')
    FROM appointments a WHERE lawyer_id = u.id AND ${IS_LIVE} AND ${endsAfter(now)}
  ) AS booked`;

export const findSchedule = (db, lawyerId, now) =>
  db.row(sql`SELECT u.time_zone, ${scheduleColumns(now)} FROM users u WHERE u.id = ${lawyerId}`);

export async function replaceSchedule(db, lawyerId, { rules, blockedDates }) {
  await db.rows(sql`DELETE FROM availability_rules WHERE lawyer_id = ${lawyerId}`);
  await db.rows(sql`DELETE FROM blocked_dates WHERE lawyer_id = ${lawyerId}`);
  await db.rows(sql`
    INSERT INTO availability_rules (lawyer_id, weekday, start_min, end_min, slot_minutes)
    SELECT ${lawyerId}, * FROM jsonb_to_recordset(${JSON.stringify(rules)})
      AS given (weekday int, "startMin" int, "endMin" int, "slotMinutes" int)`);
  await db.rows(sql`
    INSERT INTO blocked_dates (lawyer_id, date)
    SELECT ${lawyerId}, unnest(${blockedDates}::date[]) ON CONFLICT DO NOTHING`);
}

export const setSlotLength = (db, lawyerId, minutes) =>
  db.rows(sql`
    UPDATE availability_rules SET slot_minutes = ${minutes} WHERE lawyer_id = ${lawyerId}
    RETURNING end_min - start_min AS range_minutes`);
