import {describe, expect, it} from 'vitest';
import {Connection} from '../../src/connections/connection.entity';
import {Property} from '../../src/properties/property.entity';
import {openDeviceStream} from '../support/event-stream';
import {
  createConnection,
  createProperty,
  signInHost,
} from '../support/factories';
import {insertDevice, insertStay} from '../support/row-factories';
import {useTestServer} from '../support/test-server';

const server = useTestServer();

async function createOccupiedProperty(connectionValues = {}) {
  const host = await signInHost(server);
  const connection = await createConnection(server, host, connectionValues);
  const property = await createProperty(server, host, {
    connectionId: connection.id,
  });
  await insertStay(server, property);
  const path = `/properties/${property.id}`;
  return {
    property,
    getProperty: () => server.request('GET', path, {token: host.token}),
    updateProperty: (body: object) =>
      server.request('PATCH', path, {token: host.token, body}),
    loadRow: () =>
      server.dataSource.manager.findOneByOrFail(Property, {id: property.id}),
  };
}

it('returns the current stay, the upcoming stays and the TVs', async () => {
  const {property, getProperty} = await createOccupiedProperty();
  await insertStay(server, property, {
    guestFirstName: 'Mateo',
    arrivalAt: new Date('2030-06-11T14:00Z'),
    departureAt: new Date('2030-06-13T10:00Z'),
  });
  await insertDevice(server, property, {roomLabel: 'Loft'});

  const {body} = await getProperty();

  expect(body).toMatchObject({
    status: 'occupied',
    connection: {provider: 'ical', status: 'ok'},
    currentStay: {guestFirstName: 'Ana'},
    upcomingStays: [{guestFirstName: 'Mateo'}],
    devices: [{roomLabel: 'Loft', isOnline: true}],
  });
});

it('lists time zones by their current IANA names', async () => {
  const {body} = await server.request(
    'GET',
    '/time-zones',
    await signInHost(server),
  );

  expect(body.items).toEqual(
    expect.arrayContaining(['Asia/Kolkata', 'Europe/Kyiv', 'Europe/Lisbon']),
  );
});

describe('settings', () => {
  it.each([
    [{defaultCheckoutTime: '12:30'}, '2030-06-11T11:30:00.000Z'],
    [{timeZone: 'America/New_York'}, '2030-06-11T15:00:00.000Z'],
  ])('moves the checkout after %j', async (update, expectedCheckoutAt) => {
    const {updateProperty} = await createOccupiedProperty();

    const {body} = await updateProperty(update);

    expect(body.currentStay.checkoutAt).toBe(expectedCheckoutAt);
  });

  it('refuses a change that would sign the current guest out', async () => {
    const {property, updateProperty, loadRow} = await createOccupiedProperty();
    server.clock.setNow('2030-06-11T09:00Z');

    const {body} = await updateProperty({defaultCheckoutTime: '08:00'});

    expect(body).toMatchObject({statusCode: 409, code: 'wouldEndCurrentStay'});
    expect(await loadRow()).toEqual(property);
  });

  it.each([
    [{defaultCheckInTime: '16:00'}, true],
    [{defaultCheckInTime: '15:00', name: 'Loft'}, false],
    [{}, false],
  ])('sets hasHostSettings after %j to %s', async (update, expectedValue) => {
    const {updateProperty, loadRow} = await createOccupiedProperty();

    const {status} = await updateProperty(update);

    expect(status).toBe(200);
    expect((await loadRow()).hasHostSettings).toBe(expectedValue);
  });

  it('trims a new name', async () => {
    const {updateProperty} = await createOccupiedProperty();

    const {body} = await updateProperty({name: '  Loft '});

    expect(body.name).toBe('Loft');
  });

  it('tells the TVs about a new name', async () => {
    const {property, updateProperty} = await createOccupiedProperty();
    const device = await insertDevice(server, property);
    const stream = await openDeviceStream(server, device);

    await updateProperty({name: 'Loft'});

    expect(await stream.waitForEvent('scheduleChanged')).toEqual({});
  });

  it("gives a feed's connection the new name, which its alerts show", async () => {
    const {property, updateProperty} = await createOccupiedProperty();

    await updateProperty({name: 'Loft'});

    expect(
      await server.dataSource.manager.findOneBy(Connection, {
        id: property.connectionId,
      }),
    ).toMatchObject({name: 'Loft'});
  });

  it('refuses to rename a property that its booking system names', async () => {
    const {property, updateProperty, loadRow} = await createOccupiedProperty({
      kind: 'channelManager',
    });

    const {body} = await updateProperty({name: 'Loft'});

    expect(body.fields).toHaveProperty('name');
    expect(await loadRow()).toEqual(property);
  });

  it.each([
    {timeZone: 'Mars/Olympus'},
    {timeZone: null},
    {defaultCheckoutTime: '24:00'},
    {name: '  '},
  ])('refuses %j', async update => {
    const {property, updateProperty, loadRow} = await createOccupiedProperty();

    const {body} = await updateProperty(update);

    expect(Object.keys(body.fields)).toEqual(Object.keys(update));
    expect(await loadRow()).toEqual(property);
  });

  it('ignores a field that the host may not set', async () => {
    const {property, updateProperty, loadRow} = await createOccupiedProperty();

    await updateProperty({hostId: (await signInHost(server)).id});

    expect(await loadRow()).toEqual(property);
  });
});
