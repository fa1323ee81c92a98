import {expect} from 'vitest';
import type {Property} from '../../src/properties/property.entity';
import type {ReservationInput} from '../../src/reservations/derive-reservation';
import {Reservation} from '../../src/reservations/reservation.entity';
import {createProperty, signInHost} from './factories';
import {insertStay} from './row-factories';
import type {TestServer} from './test-server';
import {createTv, type TvClient} from './tv-client';

/** Ana's stay is in progress at the tests' start time; Mateo arrives on the day that she leaves. */
export const ANA = {
  arrivalAt: '2030-06-08T14:00:00.000Z',
  departureAt: '2030-06-11T10:00:00.000Z',
};
export const MATEO = {
  guestFirstName: 'Mateo',
  arrivalAt: '2030-06-11T14:00:00.000Z',
  departureAt: '2030-06-14T10:00:00.000Z',
};

type BookingValues = Partial<
  Omit<ReservationInput, 'arrivalAt' | 'departureAt'>
> & {arrivalAt?: string; departureAt?: string};

function toInput({
  arrivalAt,
  departureAt,
  ...values
}: BookingValues): Partial<ReservationInput> {
  return {
    ...(arrivalAt && {
      arrivalAt: new Date(arrivalAt),
      sourceArrival: {instant: arrivalAt},
    }),
    ...(departureAt && {
      departureAt: new Date(departureAt),
      sourceDeparture: {instant: departureAt},
    }),
    ...values,
  };
}

/** A signed-in host with one property and its TV "Loft", and the actions of the host and the booking system. */
export async function createRental(
  server: TestServer,
  propertyValues: Partial<Property> = {},
) {
  const host = await signInHost(server);
  const property = await createProperty(server, host, propertyValues);
  const tv = await createTv(server, property, {roomLabel: 'Loft'});

  const requestAsHost = (method: string, path: string, body?: unknown) =>
    server.request(method, path, {token: host.token, body});
  const getAsHost = async (path: string) => {
    const response = await requestAsHost('GET', path);
    expect(response.status).toBe(200);
    return response.body;
  };
  const getProperty = () => getAsHost(`/properties/${property.id}`);

  return {
    host,
    property,
    tv,
    requestAsHost,
    addTv: (roomLabel: string, values = {}) =>
      createTv(server, property, {roomLabel, ...values}),
    linkTv: async (linkedTv: TvClient, {id}: {id: string} = property) =>
      requestAsHost('POST', '/link', {
        code: await linkedTv.createLinkCode(),
        propertyId: id,
        adminPin: '1234',
      }),
    bookStay: (values: BookingValues = ANA) =>
      insertStay(server, property, toInput(values)),
    changeStay: async ({id}: {id: string}, values: BookingValues) => {
      const stored = await server.dataSource.manager.findOneByOrFail(
        Reservation,
        {id},
      );
      return insertStay(server, property, {...stored, ...toInput(values)});
    },
    getProperty,
    getDevices: async () => (await getProperty()).devices,
    getRun: (runId: string) => getAsHost(`/runs/${runId}`),
    listRuns: async () => (await getAsHost('/runs')).items,
    listAlerts: async () => (await getAsHost('/alerts')).items,
  };
}

export async function runDueWorkAt(server: TestServer, now: string) {
  server.clock.setNow(now);
  await server.runDueWork();
}

/** A rental at Ana's checkout, whose run waits for the TVs "Loft" and "Bedroom". */
export async function createRentalAtCheckout(server: TestServer) {
  const rental = await createRental(server);
  const secondTv = await rental.addTv('Bedroom');
  const stay = await rental.bookStay();
  await runDueWorkAt(server, ANA.departureAt);
  return {...rental, secondTv, stay};
}
