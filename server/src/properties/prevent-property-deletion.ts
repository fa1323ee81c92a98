import type {SqlExecutor} from '../database/sql-executor';

/**
 * Waits for a deletion of the property that is in progress, and delays a later one until the
 * transaction of `manager` ends. It blocks no other writer. Returns false if the property is gone.
 */
export async function preventPropertyDeletion(
  manager: SqlExecutor,
  propertyId: string,
): Promise<boolean> {
  const rows = await manager.query<unknown[]>(
    'SELECT FROM property WHERE id = $1 FOR KEY SHARE',
    [propertyId],
  );
  return rows.length > 0;
}
