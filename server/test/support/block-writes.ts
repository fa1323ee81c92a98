import {expect, onTestFinished} from 'vitest';
import type {TestServer} from './test-server';

/** Pauses each transaction at its first write to `tableName`. */
export async function blockWrites(server: TestServer, tableName: string) {
  const queryRunner = server.dataSource.createQueryRunner();
  await queryRunner.startTransaction();
  await queryRunner.query(`LOCK TABLE ${tableName} IN SHARE MODE`);
  const releaseLock = async () => {
    if (!queryRunner.isReleased) {
      await queryRunner.rollbackTransaction();
      await queryRunner.release();
    }
  };
  onTestFinished(releaseLock);
  const listBlockedWrites = (keyword: string) =>
    server.dataSource.query(
      `SELECT pid FROM pg_locks JOIN pg_stat_activity USING (pid)
       WHERE datname = current_database() AND relation = $1::regclass AND NOT granted AND query ~* $2`,
      [tableName, keyword],
    );
  return {
    releaseLock,
    /** `keyword` is a word of the expected statement. */
    waitForBlockedWrite: (keyword = '') =>
      expect.poll(() => listBlockedWrites(keyword)).not.toEqual([]),
  };
}
