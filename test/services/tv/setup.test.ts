import {TV_ROUTES} from '../../../dev/api/tvRoutes';
import {MINUTE_MS} from '../../../src/utils/timeUnits';
import {START_MS} from './support/scheduleFactories';
import {advanceTime, setUpFakeTime, startUnlinkedTv} from './support/TestTv';

setUpFakeTime();

describe('setup', () => {
  it('creates a link code', async () => {
    const tv = await startUnlinkedTv();

    expect(await tv.runtime.createLinkCode()).toEqual({
      code: 'K7QM4XTD',
      url: `${tv.server.url}/link/K7QM4XTD`,
      expiresAtMs: START_MS + 10 * MINUTE_MS,
    });
  });

  it('registers again after the server has purged a TV that was never linked', async () => {
    const tv = await startUnlinkedTv();
    tv.routes.deleteDevices();
    await advanceTime(MINUTE_MS);

    await tv.runtime.createLinkCode();

    expect(tv.server.getRequests(TV_ROUTES.createLinkCode)).toMatchObject([
      {token: 'device-token-2'},
    ]);
  });

  it('requests the setup mail for the address without its spaces', async () => {
    const tv = await startUnlinkedTv();

    await tv.runtime.requestSetupMail(' host@example.com ');

    expect(tv.server.getRequests(TV_ROUTES.requestSetupMail)).toMatchObject([
      {body: {email: 'host@example.com'}},
    ]);
  });

  it('passes a refusal of the setup mail to the screen', async () => {
    const tv = await startUnlinkedTv();
    tv.server.setFault(
      {type: 'refuse', statusCode: 429},
      TV_ROUTES.requestSetupMail,
    );

    await expect(
      tv.runtime.requestSetupMail('host@example.com'),
    ).rejects.toMatchObject({response: {status: 429}});
  });
});
