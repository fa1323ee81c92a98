// To avoid deadlocks, lock a host before its connections, those before their properties, and
// those before their reservations, TVs and runs. Rows of one table are locked in id order.
//
// A deletion locks the properties and then cascades to their rows, while inserting a run or an
// alert locks its property through the foreign key. A transaction that writes several rows of a
// property therefore locks the property first, at least with `preventPropertyDeletion`.

/** Serializes the writers of a row, and still admits new rows that refer to it. */
export const UPDATE_LOCK = {mode: 'for_no_key_update'} as const;

/** Also blocks new rows that refer to the row, which is about to be deleted. */
export const DELETE_LOCK = {mode: 'pessimistic_write'} as const;
