import {beforeAll, describe, expect, it} from 'vitest';
import {JobQueue} from '../../src/jobs/job-queue';
import {useTestServer} from '../support/test-server';

const server = useTestServer();

async function runJob(execute: () => Promise<void>) {
  const jobQueue = server.app.get(JobQueue);
  jobQueue.registerTask('testTask', execute);
  await jobQueue.addJob(server.dataSource.manager, 'testTask', {});
  await jobQueue.runDueJobs();
}

function findJobs() {
  return server.dataSource.query(
    'SELECT locked_by, last_error FROM graphile_worker.jobs',
  );
}

describe('running due jobs while the database writes slowly', () => {
  beforeAll(() =>
    server.dataSource.query(
      `CREATE FUNCTION delay_write() RETURNS trigger LANGUAGE plpgsql
         AS 'BEGIN PERFORM pg_sleep(0.3); RETURN NULL; END';
       CREATE TRIGGER delay_outcome AFTER UPDATE OF last_error OR DELETE ON graphile_worker._private_jobs
         FOR EACH ROW EXECUTE FUNCTION delay_write()`,
    ),
  );

  it('returns after a completed job is deleted', async () => {
    await runJob(() => Promise.resolve());

    expect(await findJobs()).toEqual([]);
  });

  it('returns after a failed job is unlocked for its retry', async () => {
    await runJob(() => Promise.reject(new Error('Task failed.')));

    expect(await findJobs()).toEqual([
      {locked_by: null, last_error: 'Task failed.'},
    ]);
  });
});
