import {randomBytes} from 'node:crypto';
import {expect, it, onTestFinished} from 'vitest';
import {dropDatabase, recreateEmptyDatabase} from '../../dev/database';
import {migrateDatabase} from '../../src/database/migrate-database';

it('migrates an empty database from three instances at once', async () => {
  const databaseName = `afterstay_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await recreateEmptyDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));

  const results = await Promise.allSettled(
    [1, 2, 3].map(() => migrateDatabase(databaseUrl)),
  );

  expect(results).toEqual(
    Array(3).fill({status: 'fulfilled', value: undefined}),
  );
});
