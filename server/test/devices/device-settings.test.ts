import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {ANA, createRental} from '../support/rental';
import {TEST_START_TIME, useTestServer} from '../support/test-server';

const server = useTestServer();

async function prepareSettings() {
  const rental = await createRental(server);
  return {
    ...rental,
    updateDevice: (body: object) =>
      rental.requestAsHost('PATCH', `/devices/${rental.tv.id}`, body),
    setGuestModeOnTv: (guestMode: boolean, values = {}) =>
      rental.tv.request('PUT', 'guest-mode', {
        guestMode,
        activationId: randomUUID(),
        stayId: null,
        requestedAt: server.clock.getNow(),
        ...values,
      }),
  };
}

describe('on the phone', () => {
  it.each([
    ['renames a room', {roomLabel: 'Salón <b>'}, 'Salón <b>'],
    ['removes a blank label', {roomLabel: ' '}, null],
    ['keeps the label when it is omitted', {}, 'Loft'],
  ])('%s', async (_name, body, expectedLabel) => {
    const {updateDevice} = await prepareSettings();

    expect((await updateDevice(body)).body.roomLabel).toBe(expectedLabel);
  });

  it('changes the PIN', async () => {
    const {tv, updateDevice} = await prepareSettings();
    await updateDevice({adminPin: '1111'});
    const {adminPinHash} = await tv.getSchedule();

    await updateDevice({adminPin: '2222'});

    expect((await tv.getSchedule()).adminPinHash.hashHex).not.toBe(
      adminPinHash.hashHex,
    );
  });

  it('assigns the stay in progress when guest mode is enabled (rule 15)', async () => {
    const {tv, bookStay, updateDevice} = await prepareSettings();
    await updateDevice({guestMode: false});
    const stay = await bookStay();

    await updateDevice({guestMode: true});

    expect(await tv.getSchedule()).toMatchObject({
      guestMode: true,
      activation: {stayId: stay.id},
    });
  });

  it('keeps the activation when guest mode is on already', async () => {
    const {tv, updateDevice} = await prepareSettings();
    await updateDevice({guestMode: false});
    await updateDevice({guestMode: true});
    const {activation} = await tv.getSchedule();

    await updateDevice({guestMode: true});

    expect((await tv.getSchedule()).activation).toEqual(activation);
  });

  it('previews when guest mode will clear the TV', async () => {
    const {tv, bookStay, requestAsHost} = await prepareSettings();
    await bookStay();

    const response = await requestAsHost(
      'GET',
      `/devices/${tv.id}/guest-mode-preview`,
    );

    expect(response.body).toEqual({when: 'atCheckout', at: ANA.departureAt});
  });

  it.each([
    ['PATCH', '', {guestMode: false}],
    ['DELETE', '/link', undefined],
  ])("refuses %s on another host's TV", async (method, path, body) => {
    const {tv, property} = await prepareSettings();
    const other = await createRental(server);

    const response = await other.requestAsHost(
      method,
      `/devices/${tv.id}${path}`,
      body,
    );

    expect(response.status).toBe(404);
    expect(await tv.getSchedule()).toMatchObject({
      guestMode: true,
      property: {id: property.id},
    });
  });
});

describe("on the TV's Admin screen", () => {
  it('turns guest mode off', async () => {
    const {getDevices, setGuestModeOnTv} = await prepareSettings();

    await setGuestModeOnTv(false);

    expect(await getDevices()).toMatchObject([{guestMode: false}]);
  });

  it("keeps the TV's own activation when enabling", async () => {
    const {tv, bookStay, setGuestModeOnTv} = await prepareSettings();
    const stay = await bookStay();
    const activationId = randomUUID();

    await setGuestModeOnTv(true, {activationId, stayId: stay.id});

    expect((await tv.getSchedule()).activation).toEqual({
      id: activationId,
      stayId: stay.id,
    });
  });

  it("ignores a queued request that is older than the host's change", async () => {
    const {tv, setGuestModeOnTv, updateDevice} = await prepareSettings();
    server.clock.advance({minutes: 5});
    await updateDevice({guestMode: true});

    const response = await setGuestModeOnTv(false, {
      requestedAt: TEST_START_TIME,
    });

    expect(response.status).toBe(204);
    expect((await tv.getSchedule()).guestMode).toBe(true);
  });
});
