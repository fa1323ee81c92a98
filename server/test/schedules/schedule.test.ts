import {describe, expect, it} from 'vitest';
import {openDeviceStream} from '../support/event-stream';
import {
  ANA,
  createRental,
  createRentalAtCheckout,
  MATEO,
  runDueWorkAt,
} from '../support/rental';
import {TEST_START_TIME, useTestServer} from '../support/test-server';

const server = useTestServer();

describe('the schedule', () => {
  it("lists the stay in progress with the server's time", async () => {
    const {tv, bookStay} = await createRental(server);
    const {id, runId} = await bookStay();

    const {serverTime, stays} = await tv.getSchedule();

    expect(serverTime).toBe(TEST_START_TIME);
    expect(stays).toEqual([
      {
        id,
        runId,
        ...ANA,
        guestFirstName: 'Ana',
        checkoutAt: ANA.departureAt,
        trigger: 'schedule',
        isReported: false,
      },
    ]);
  });

  it('lists the arrivals of the next 30 days in order', async () => {
    const {tv, bookStay} = await createRental(server);
    await bookStay({
      guestFirstName: 'Day 31',
      arrivalAt: '2030-07-11T12:00:00Z',
      departureAt: '2030-07-12T10:00:00Z',
    });
    await bookStay({
      guestFirstName: 'Day 30',
      arrivalAt: '2030-07-10T12:00:00Z',
      departureAt: '2030-07-11T10:00:00Z',
    });
    await bookStay(MATEO);

    expect(await tv.getStays()).toMatchObject([
      {guestFirstName: 'Mateo'},
      {guestFirstName: 'Day 30'},
    ]);
  });

  it("never lists another property's stay", async () => {
    const {tv} = await createRental(server);
    const otherStay = await (await createRental(server)).bookStay();

    expect(await tv.getStays(otherStay.id)).toEqual([]);
  });

  it('omits a stay that was first seen after its departure', async () => {
    const {tv, bookStay} = await createRental(server);

    await bookStay({departureAt: '2030-06-10T10:00:00Z'});

    expect(await tv.getStays()).toEqual([]);
  });

  it('announces a booking change to a TV on another instance', async () => {
    const {tv, bookStay, changeStay} = await createRental(server);
    const stay = await bookStay();
    const stream = await openDeviceStream(await server.startInstance(), tv);

    await changeStay(stay, {departureAt: '2030-06-12T10:00:00Z'});

    expect(await stream.waitForEvent('scheduleChanged')).toEqual({});
  });
});

describe('the Wi-Fi details', () => {
  it('are included for a booked stay', async () => {
    const {tv, bookStay} = await createRental(server, {wifiSsid: 'Harbour'});
    await bookStay();

    expect((await tv.getSchedule()).property.wifi).toEqual({
      ssid: 'Harbour',
      password: null,
    });
  });

  it('are withheld when every stay has ended', async () => {
    const {tv, bookStay} = await createRental(server, {wifiSsid: 'Harbour'});
    const stay = await bookStay();

    server.clock.setNow(ANA.departureAt);

    expect((await tv.getSchedule(stay.id)).property.wifi).toBeNull();
  });
});

describe('an ended stay', () => {
  it('is listed without the name (rule 18)', async () => {
    const {tv} = await createRentalAtCheckout(server);

    expect(await tv.getStays()).toMatchObject([
      {guestFirstName: null, checkoutAt: ANA.departureAt},
    ]);
  });

  it('is listed for each TV until that TV reports', async () => {
    const {tv, secondTv, stay} = await createRentalAtCheckout(server);

    await tv.uploadResults(stay);

    expect(await tv.getStays()).toEqual([]);
    expect(await secondTv.getStays()).toMatchObject([
      {id: stay.id, isReported: false},
    ]);
  });

  it('is still listed for a TV that was off for two months', async () => {
    const {tv, stay} = await createRentalAtCheckout(server);

    server.clock.advance({months: 2});

    expect(await tv.getStays()).toMatchObject([
      {id: stay.id, isReported: false},
    ]);
  });

  it("is listed as reported while it is the TV's active stay", async () => {
    const {tv, stay} = await createRentalAtCheckout(server);

    await tv.uploadResults(stay);

    expect(await tv.getStays(stay.id)).toMatchObject([
      {id: stay.id, isReported: true},
    ]);
  });

  it('is not listed for a TV that was linked later', async () => {
    const {addTv} = await createRentalAtCheckout(server);

    const newTv = await addTv('Kitchen');

    expect(await newTv.getStays()).toEqual([]);
  });

  it('remains after an early checkout, so that the guest can resume it (rule 19)', async () => {
    const {tv, bookStay} = await createRental(server);
    const stay = await bookStay();
    await tv.sendOverride(stay, 'guestNow');

    await tv.uploadResults(stay);

    expect(await tv.getStays()).toMatchObject([
      {
        departureAt: ANA.departureAt,
        checkoutAt: TEST_START_TIME,
        isReported: true,
      },
    ]);
  });
});

describe('rule 2', () => {
  it('ends a stay in progress at its cancellation', async () => {
    const {tv, bookStay, changeStay} = await createRental(server);
    const stay = await bookStay();

    await changeStay(stay, {status: 'cancelled'});

    expect(await tv.getStays()).toMatchObject([
      {
        departureAt: TEST_START_TIME,
        checkoutAt: TEST_START_TIME,
        runId: stay.runId,
        isReported: false,
      },
    ]);
  });

  it('drops a cancelled future stay, and leaves the stay in progress alone', async () => {
    const {tv, bookStay, changeStay} = await createRental(server);
    await bookStay();

    await changeStay(await bookStay(MATEO), {status: 'cancelled'});

    expect(await tv.getStays()).toMatchObject([
      {guestFirstName: 'Ana', checkoutAt: ANA.departureAt},
    ]);
  });

  it('tells a TV that started a stay early of its cancellation', async () => {
    const {tv, bookStay, changeStay} = await createRental(server);
    const stay = await changeStay(await bookStay(MATEO), {status: 'cancelled'});
    await server.runDueWork();

    expect(await tv.getStays(stay.id)).toMatchObject([
      {
        arrivalAt: TEST_START_TIME,
        checkoutAt: TEST_START_TIME,
        isReported: false,
      },
    ]);
  });

  it('lists a cancelled stay again when it is reinstated', async () => {
    const {tv, bookStay, changeStay} = await createRental(server);
    const stay = await changeStay(await bookStay(MATEO), {status: 'cancelled'});
    await server.runDueWork();

    await changeStay(stay, {status: 'confirmed', endedAt: null});

    expect(await tv.getStays()).toMatchObject([
      {...MATEO, checkoutAt: MATEO.departureAt},
    ]);
  });
});

describe('rule 5', () => {
  it("starts an overlapping stay at the first one's checkout", async () => {
    const {tv, bookStay} = await createRental(server);
    await bookStay();

    await bookStay({...MATEO, arrivalAt: '2030-06-10T14:00:00Z'});

    expect(await tv.getStays()).toMatchObject([
      {guestFirstName: 'Ana', ...ANA},
      {guestFirstName: 'Mateo', arrivalAt: ANA.departureAt},
    ]);
  });

  it('keeps the TVs for the stay that started, against a backdated booking', async () => {
    const {tv, bookStay} = await createRental(server);
    await bookStay();
    server.clock.advance({hours: 1});

    await bookStay({...MATEO, arrivalAt: '2030-06-01T14:00:00Z'});

    expect(await tv.getStays()).toMatchObject([
      {guestFirstName: 'Ana'},
      {guestFirstName: 'Mateo', arrivalAt: ANA.departureAt},
    ]);
  });

  it('omits a stay that lies within the first, also at its end', async () => {
    const {tv, bookStay} = await createRental(server);
    await bookStay();
    await bookStay({
      ...MATEO,
      arrivalAt: '2030-06-10T14:00:00Z',
      departureAt: '2030-06-10T18:00:00Z',
    });

    await runDueWorkAt(server, '2030-06-10T18:00:00Z');

    expect(await tv.getStays()).toMatchObject([{guestFirstName: 'Ana'}]);
  });

  it('starts the waiting stay when the first guest checks out early', async () => {
    const {tv, bookStay} = await createRental(server);
    const stay = await bookStay();
    await bookStay({...MATEO, arrivalAt: '2030-06-10T14:00:00Z'});
    server.clock.setNow('2030-06-10T16:00:00Z');

    await tv.sendOverride(stay, 'guestNow');

    expect(await tv.getStays()).toMatchObject([
      {id: stay.id},
      {guestFirstName: 'Mateo', arrivalAt: '2030-06-10T16:00:00.000Z'},
    ]);
  });
});
