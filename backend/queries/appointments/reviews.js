import sql from 'sql-template-tag';
import { isVisibleTo, moderationColumns } from '../community/contributions.js';
import { columnsAndValues, pageAfter, shownName } from '../fragments.js';

export const insertReview = (db, review) =>
  db.row(sql`INSERT INTO reviews ${columnsAndValues(review)} RETURNING *`);

export const findReviews = (db, viewer, lawyerId, cursor) =>
  db.rows(sql`
    SELECT r.*, ${shownName('u')} AS client_name, u.deleted_at AS client_deleted_at,
      ${moderationColumns(viewer, 'r')}
    FROM reviews r JOIN users u ON u.id = r.client_id
    WHERE r.lawyer_id = ${lawyerId} AND ${isVisibleTo(viewer, 'r', 'client_id')}
    ${pageAfter(['r.created_at', 'r.id'], 'DESC', cursor)}`);

export const recountRating = (db, lawyerId) =>
  db.rows(sql`
    UPDATE lawyer_profiles SET (rating_sum, rating_count) = (
      SELECT coalesce(sum(stars), 0), count(*) FROM reviews
      WHERE lawyer_id = ${lawyerId} AND NOT hidden)
    WHERE user_id = ${lawyerId}`);
