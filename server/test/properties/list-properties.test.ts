import {beforeEach, describe, expect, it} from 'vitest';
import type {Property} from '../../src/properties/property.entity';
import {
  createConnection,
  createProperty,
  signInHost,
} from '../support/factories';
import {insertDevice, insertRun, insertStay} from '../support/row-factories';
import {useTestServer} from '../support/test-server';

const server = useTestServer();
let host: Awaited<ReturnType<typeof signInHost>>;

beforeEach(async () => {
  host = await signInHost(server);
});

async function listProperties(query: Record<string, string> = {}) {
  return (
    await server.request('GET', `/properties?${new URLSearchParams(query)}`, {
      token: host.token,
    })
  ).body;
}

async function listNames(query?: Record<string, string>) {
  return (await listProperties(query)).items.map((item: Property) => item.name);
}

async function getOnlySummary() {
  return (await listProperties()).items[0];
}

async function createPropertyWithStay(
  departureAt: string,
  values: Partial<Property> = {},
) {
  const property = await createProperty(server, host, values);
  await insertStay(server, property, {departureAt: new Date(departureAt)});
  return property;
}

describe('order', () => {
  it('lists problems first, then by next checkout, then those without one', async () => {
    await createProperty(server, host, {name: 'Empty'});
    await createPropertyWithStay('2030-06-14T10:00Z', {name: 'Later'});
    await createPropertyWithStay('2030-06-11T10:00Z', {name: 'Sooner'});
    await createProperty(server, host, {name: 'Problem', timeZone: null});

    expect(await listNames()).toEqual(['Problem', 'Sooner', 'Later', 'Empty']);
  });

  it('keeps the rooms of a hotel adjacent', async () => {
    const hotel = {
      groupName: 'Hotel Aurora',
      connectionId: (await createConnection(server, host)).id,
    };
    await createPropertyWithStay('2030-06-11T10:00Z', {
      ...hotel,
      name: 'Room 1',
    });
    await createPropertyWithStay('2030-06-12T10:00Z', {name: 'Cottage'});
    await createProperty(server, host, {...hotel, name: 'Room 10'});
    await createProperty(server, host, {...hotel, name: 'Room 2'});

    expect(await listNames()).toEqual([
      'Room 1',
      'Room 2',
      'Room 10',
      'Cottage',
    ]);
  });

  it('returns each property once across pages, also with equal names', async () => {
    await Promise.all(
      Array.from({length: 5}, () =>
        createProperty(server, host, {name: 'Casa "Azul", é'}),
      ),
    );

    const firstPage = await listProperties({limit: '3'});
    const secondPage = await listProperties({
      limit: '3',
      cursor: firstPage.nextCursor,
    });

    expect([...firstPage.items, ...secondPage.items]).toEqual(
      (await listProperties()).items,
    );
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe('filters', () => {
  it.each([
    ['CAFE', ['Café Zürich']],
    ['zürich  café', ['Café Zürich']],
    ['aurora 12', ['Room 12']],
    ['%', ['100% Sea View']],
    ['_', []],
    ["'\\", []],
  ])('searches for %j as literal words', async (search, expectedNames) => {
    await createProperty(server, host, {name: 'Café Zürich'});
    await createProperty(server, host, {name: '100% Sea View'});
    await createProperty(server, host, {
      name: 'Room 12',
      groupName: 'Hotel Aurora',
    });

    expect(await listNames({search})).toEqual(expectedNames);
  });

  it('lists the properties of one connection', async () => {
    const {connectionId} = await createProperty(server, host, {name: 'Loft'});
    await createProperty(server, host, {name: 'Cottage'});

    expect(await listNames({connectionId})).toEqual(['Loft']);
  });
});

describe('status', () => {
  it('is noDevices without a TV', async () => {
    await insertStay(server, await createProperty(server, host));

    expect(await getOnlySummary()).toMatchObject({
      status: 'noDevices',
      deviceCount: 0,
    });
  });

  it('is occupied during a stay', async () => {
    const property = await createPropertyWithStay('2030-06-11T10:00Z');
    await insertDevice(server, property);

    expect(await getOnlySummary()).toMatchObject({
      status: 'occupied',
      nextCheckoutAt: '2030-06-11T10:00:00.000Z',
    });
  });

  it('is ready from the checkout', async () => {
    const property = await createPropertyWithStay('2030-06-11T10:00Z');
    await insertDevice(server, property);

    server.clock.setNow('2030-06-11T10:00Z');

    expect(await getOnlySummary()).toMatchObject({
      status: 'ready',
      nextCheckoutAt: null,
    });
  });

  it.each([
    {minutes: 0, status: 'checkingOut', onlineDeviceCount: 1},
    {minutes: 4, status: 'ready', onlineDeviceCount: 0},
  ])(
    'is $status $minutes minutes after a TV last reported checkingOut',
    async ({minutes, ...expectedSummary}) => {
      await insertDevice(server, await createProperty(server, host), {
        state: 'checkingOut',
      });

      server.clock.advance({minutes});

      expect(await getOnlySummary()).toMatchObject(expectedSummary);
    },
  );
});

describe('problems', () => {
  it('has partialCheckout after a partial run', async () => {
    const property = await createProperty(server, host);
    const device = await insertDevice(server, property);

    await insertRun(server, property, device, {result: 'partial'});

    expect((await getOnlySummary()).problems).toEqual(['partialCheckout']);
  });

  it('has no partialCheckout once a later run succeeds', async () => {
    const property = await createProperty(server, host);
    const device = await insertDevice(server, property);
    await insertRun(server, property, device, {result: 'partial'});
    server.clock.advance({hours: 1});

    await insertRun(server, property, device, {result: 'ready'});

    expect((await getOnlySummary()).problems).toEqual([]);
  });

  it('has deviceSilent for an unreported run that was alerted', async () => {
    const property = await createProperty(server, host);

    await insertRun(server, property, await insertDevice(server, property), {
      isSilenceAlerted: true,
    });

    expect((await getOnlySummary()).problems).toEqual(['deviceSilent']);
  });

  it.each([
    [true, ['setupIncomplete']],
    [false, []],
  ])(
    'reports missing rights with guest mode %s as %j',
    async (guestMode, expectedProblems) => {
      await insertDevice(server, await createProperty(server, host), {
        guestMode,
        missingRights: ['clearApps'],
      });

      expect((await getOnlySummary()).problems).toEqual(expectedProblems);
    },
  );

  it.each([
    [12, []],
    [25, ['deviceOffline']],
  ])(
    'reports a TV unseen for %i hours as %j',
    async (hours, expectedProblems) => {
      await insertDevice(server, await createProperty(server, host));

      server.clock.advance({hours});

      expect((await getOnlySummary()).problems).toEqual(expectedProblems);
    },
  );

  it('has the problems of the booking data', async () => {
    const connection = await createConnection(server, host, {
      status: 'revoked',
    });

    await createProperty(server, host, {
      connectionId: connection.id,
      timeZone: null,
      isMissingFromSource: true,
    });

    expect((await getOnlySummary()).problems).toEqual([
      'connectionFailing',
      'timeZoneMissing',
      'missingFromSource',
    ]);
  });
});

describe('overview', () => {
  async function getOverview() {
    return (
      await server.request('GET', '/properties/overview', {token: host.token})
    ).body;
  }

  it('counts properties, TVs and problems', async () => {
    const property = await createProperty(server, host);
    await insertDevice(server, property);
    await insertDevice(server, property, {
      lastSeenAt: new Date('2030-06-10T11:00Z'),
    });
    await createProperty(server, host, {timeZone: null});

    expect(await getOverview()).toEqual({
      propertyCount: 2,
      leavingTodayCount: 0,
      deviceCount: 2,
      onlineDeviceCount: 1,
      problemCount: 1,
    });
  });

  it('decides "today" in the time zone of each property', async () => {
    await createPropertyWithStay('2030-06-10T23:30Z', {
      timeZone: 'Europe/Lisbon',
    });
    await createPropertyWithStay('2030-06-10T23:30Z', {
      timeZone: 'Pacific/Auckland',
    });

    expect((await getOverview()).leavingTodayCount).toBe(1);
  });
});
