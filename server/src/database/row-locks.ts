// To avoid deadlocks, lock a host before its connections, those before their properties, and
// those before their reservations. Rows of one table are locked in id order.

/** Serializes the writers of a row, and still admits new rows that refer to it. */
export const UPDATE_LOCK = {mode: 'for_no_key_update'} as const;

/** Also blocks new rows that refer to the row, which is about to be deleted. */
export const DELETE_LOCK = {mode: 'pessimistic_write'} as const;
