/** A Tuesday. The next Monday's 09:00 in New York is MONDAY_9. */
export const START = '2027-02-02T12:00:00.000Z';
export const MONDAY_9 = '2027-02-08T14:00:00.000Z';
export const MONDAY_10 = '2027-02-08T15:00:00.000Z';
export const MONDAY_11 = '2027-02-08T16:00:00.000Z';
