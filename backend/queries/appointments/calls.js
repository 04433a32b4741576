import sql from 'sql-template-tag';
import { allOf, assignments, columnsAndValues } from '../fragments.js';

export const findSeats = (db, { id, startAt }) =>
  db.rows(sql`SELECT * FROM call_seats WHERE appointment_id = ${id} AND start_at = ${startAt}`);

/** `joinedAt` stays that of the first visit. */
export const takeSeat = (db, seat, visit) =>
  db.rows(sql`
    INSERT INTO call_seats ${columnsAndValues({ ...seat, ...visit })}
    ON CONFLICT (appointment_id, start_at, user_id) DO UPDATE SET ${assignments(visit)}`);

/** Empties the rooms of appointments that are no longer confirmed, have moved or are long over. */
export const vacateClosedRooms = (db, endedBy, appointmentId) =>
  db.rows(sql`
    UPDATE call_seats seat SET visit_id = NULL
    FROM appointments a
    WHERE ${allOf(sql`a.id = seat.appointment_id`, appointmentId && sql`a.id = ${appointmentId}`)}
      AND seat.visit_id IS NOT NULL
      AND (a.status <> 'confirmed' OR a.start_at <> seat.start_at OR a.end_at <= ${endedBy})
    RETURNING seat.appointment_id, seat.socket_id`);

export const saveTicket = (db, holder, ticket) =>
  db.rows(sql`
    INSERT INTO call_tickets ${columnsAndValues({ ...holder, ...ticket })}
    ON CONFLICT (session_id, appointment_id) DO UPDATE SET ${assignments(ticket)}`);

export const tradeTicket = (db, { appointmentId, ticketHash, passHash, issuedSince }) =>
  db.row(sql`
    UPDATE call_tickets SET ticket_hash = NULL, pass_hash = ${passHash}
    WHERE ticket_hash = ${ticketHash} AND appointment_id = ${appointmentId}
      AND issued_at > ${issuedSince}
    RETURNING appointment_id`);

export const findPassHolder = (db, passHash, issuedSince) =>
  db.row(sql`
    SELECT u.id, u.role, u.time_zone, ticket.appointment_id AS only_call_id
    FROM call_tickets ticket
    JOIN sessions s ON s.id = ticket.session_id
    JOIN users u ON u.id = s.user_id AND u.deleted_at IS NULL
    WHERE ticket.pass_hash = ${passHash} AND ticket.issued_at > ${issuedSince}`);

export const deleteTicketsIssuedBy = (db, instant) =>
  db.rows(sql`DELETE FROM call_tickets WHERE issued_at <= ${instant}`);
