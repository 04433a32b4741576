import { z } from 'zod';
import { readCursor, toPage } from '../../utils/paging.js';

/** How a list is ordered: its SQL `columns`, and how to read and write its page tokens. */
const order = (columns, direction, shape, keyOf) => ({
  columns,
  direction,
  cursor: (page) => readCursor(page, z.tuple(shape)),
  page: (rows, present) => toPage(rows, keyOf, present),
});

export const IN_SEQUENCE = order(['seq'], 'ASC', [z.int()], ({ seq }) => [seq]);

export const MOST_VOTES = order(['votes', 'seq'], 'DESC', [z.int32(), z.int()], (row) => [
  row.votes,
  row.seq,
]);

export const BEST_ANSWER = order(
  ['is_accepted', 'votes', '-seq'],
  'DESC',
  [z.boolean(), z.int32(), z.int()],
  (row) => [row.isAccepted, row.votes, -row.seq],
);
