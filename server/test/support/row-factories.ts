import {randomUUID} from 'node:crypto';
import {CheckoutRun} from '../../src/checkouts/checkout-run.entity';
import {RunDevice} from '../../src/checkouts/run-device.entity';
import {createToken, hashToken} from '../../src/crypto/tokens';
import {Device} from '../../src/devices/device.entity';
import type {ReservationInput} from '../../src/reservations/derive-reservation';
import {ReservationWriter} from '../../src/reservations/reservation-writer.service';
import type {TestServer} from './test-server';

/** Inserts an online TV, which is linked unless `property` is null. */
export async function insertDevice(
  server: TestServer,
  property: {id: string} | null,
  values: Partial<Device> = {},
) {
  const now = server.clock.getNow();
  const token = createToken();
  const {id} = await server.dataSource.manager.save(Device, {
    tokenHash: hashToken(token),
    propertyId: property?.id ?? null,
    model: 'Chromecast',
    appVersion: '1.0.0',
    state: property ? 'idle' : 'unlinked',
    linkedAt: property && now,
    lastSeenAt: now,
    createdAt: now,
    ...values,
  });
  return {id, token};
}

/** Inserts a stay for Ana that is in progress at the tests' start time, and ends the next day at 11:00 in Lisbon. */
export async function insertStay(
  server: TestServer,
  property: {id: string},
  values: Partial<ReservationInput> = {},
) {
  const input = {
    propertyId: property.id,
    externalId: randomUUID(),
    guestFirstName: 'Ana',
    sourceArrival: {date: '2030-06-08', time: null},
    sourceDeparture: {date: '2030-06-11', time: null},
    arrivalAt: new Date('2030-06-08T14:00:00Z'),
    departureAt: new Date('2030-06-11T10:00:00Z'),
    ...values,
  };
  const [stay] = await server.dataSource.transaction(manager =>
    server.app.get(ReservationWriter).saveReservations(manager, [input]),
  );
  return stay;
}

/** Inserts a run that started now, with one TV's part in it. */
export async function insertRun(
  server: TestServer,
  property: {id: string},
  device: {id: string},
  values: Partial<RunDevice> = {},
) {
  const {manager} = server.dataSource;
  const startedAt = server.clock.getNow();
  const id = randomUUID();
  await manager.insert(CheckoutRun, {
    id,
    propertyId: property.id,
    trigger: 'schedule',
    startedAt,
  });
  await manager.insert(RunDevice, {
    runId: id,
    deviceId: device.id,
    startedAt,
    ...values,
  });
  return {id};
}
