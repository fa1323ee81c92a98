import {describe, expect, it} from 'vitest';
import {BookingSourceError} from '../../src/booking-sources/booking-source.error';
import {runDueSyncs} from './sync-fixtures';
import {STAY, CHECKOUT, useSchedulingServer} from './scheduling-fixtures';

const {server, connectAccount} = useSchedulingServer();

describe('a failure', () => {
  const FAILURES = [
    {failure: 'providerUnreachable', status: 'failing'},
    {failure: 'credentialRefused', status: 'revoked'},
  ] as const;

  it.each(FAILURES)(
    '$failure gives $status and keeps the schedule',
    async ({failure, status}) => {
      const {account, connection} = await connectAccount();
      account.error = new BookingSourceError(failure);

      expect(await connection.sync()).toMatchObject({status, failure});
      expect(await connection.listCheckouts()).toEqual([CHECKOUT]);
    },
  );

  it.each(FAILURES)(
    '$failure ends by itself when the provider answers again',
    async ({failure}) => {
      const {account, connection} = await connectAccount();
      account.error = new BookingSourceError(failure);
      await connection.sync();
      account.error = null;
      server.clock.advance({minutes: 15});

      await runDueSyncs(server);

      expect(await connection.getConnection()).toMatchObject({
        status: 'ok',
        failure: null,
      });
    },
  );

  it('delays the next poll as long as the provider asks', async () => {
    const {account, connection} = await connectAccount();
    account.error = new BookingSourceError('providerRateLimited', {
      retryAfterMs: 300_000,
    });
    await connection.sync();
    server.clock.advance({seconds: 299});

    await runDueSyncs(server);

    expect(account.readCount).toBe(1);
  });

  it.each([
    {syncCount: 2, alertCount: 0},
    {syncCount: 6, alertCount: 1},
  ])(
    'raises $alertCount alerts over $syncCount syncs, 10 minutes apart',
    async ({syncCount, alertCount}) => {
      const {account, connection} = await connectAccount();
      account.error = new BookingSourceError('providerUnreachable');

      for (let syncIndex = 0; syncIndex < syncCount; syncIndex++) {
        await connection.sync();
        server.clock.advance({minutes: 10});
      }

      expect(
        (await connection.request('GET', '/alerts')).body.items,
      ).toHaveLength(alertCount);
    },
  );

  it('is announced to the phone', async () => {
    const {account, connection} = await connectAccount();
    account.error = new BookingSourceError('providerUnreachable');

    const events = await connection.collectHostEvents(() => connection.sync());

    expect(events).toContainEqual({
      name: 'changed',
      data: {topic: 'connections', propertyId: null},
    });
  });

  it('of one record is reported, and the rest is imported', async () => {
    const {account, connection} = await connectAccount({stays: []});
    account.stays = [STAY];
    account.skippedRecords = [
      {recordType: 'stay', recordId: 'b', invalidFields: ['departure']},
    ];

    expect(await connection.sync()).toMatchObject({
      status: 'ok',
      skippedRecordCount: 1,
    });
    expect(await connection.listCheckouts()).toEqual([CHECKOUT]);
  });
});
