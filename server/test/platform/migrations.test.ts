import {expect, it, onTestFinished} from 'vitest';
import {dropDatabase, recreateEmptyDatabase} from '../../dev/database';
import {migrateDatabase} from '../../src/database/migrate-database';
import {createDatabaseName} from '../support/test-server';

it('migrates an empty database from three instances at once', async () => {
  const databaseName = createDatabaseName();
  const databaseUrl = await recreateEmptyDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));

  const results = await Promise.allSettled(
    [1, 2, 3].map(() => migrateDatabase(databaseUrl)),
  );

  expect(results).toEqual(
    Array(3).fill({status: 'fulfilled', value: undefined}),
  );
});
