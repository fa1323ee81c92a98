import {pbkdf2Sync, randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {openDeviceStream} from '../support/event-stream';
import {createProperty} from '../support/factories';
import {ANA, createRental, MATEO} from '../support/rental';
import {useTestServer} from '../support/test-server';
import {prepareLink} from './link-fixtures';

const server = useTestServer();

describe('linking', () => {
  it('links the TV with its label and guest mode on', async () => {
    const {newTv, property, linkDevice} = await prepareLink(server);

    const response = await linkDevice({roomLabel: ' Studio '});

    expect(response.body).toMatchObject({
      id: newTv.id,
      propertyId: property.id,
      roomLabel: 'Studio',
      guestMode: true,
      state: 'idle',
    });
    expect(await newTv.getSchedule()).toMatchObject({
      roomLabel: 'Studio',
      property: {id: property.id},
    });
  });

  it('notifies the TV', async () => {
    const {newTv, linkDevice} = await prepareLink(server);
    const stream = await openDeviceStream(server, newTv);

    await linkDevice();

    expect(await stream.waitForEvent('scheduleChanged')).toEqual({});
  });

  it('gives the TV a salted hash of the PIN', async () => {
    const {newTv, linkDevice} = await prepareLink(server);

    await linkDevice();

    const {saltHex, iterationCount, hashHex} = (await newTv.getSchedule())
      .adminPinHash;
    expect(hashHex).toBe(
      pbkdf2Sync(
        '0421',
        Buffer.from(saltHex, 'hex'),
        iterationCount,
        32,
        'sha256',
      ).toString('hex'),
    );
  });

  it.each([' ', '-'])(
    'accepts the code in lower case, split by "%s"',
    async separator => {
      const {code, linkDevice} = await prepareLink(server);

      const response = await linkDevice({
        code: ` ${code.slice(0, 4)}${separator}${code.slice(4)}\n`.toLowerCase(),
      });

      expect(response.status).toBe(201);
    },
  );

  it.each([
    ['a label of 41 characters', {roomLabel: 'x'.repeat(41)}, 'invalidInput'],
    ['a PIN of three digits', {adminPin: '123'}, 'invalidInput'],
    ['a code of seven characters', {code: 'ACDEFGH'}, 'invalidInput'],
    ['an unknown code', {code: '00000000'}, 'linkCodeUnknown'],
    ['an unknown property', {propertyId: randomUUID()}, 'notFound'],
  ])(
    'refuses %s, and keeps the code usable',
    async (_name, values, expectedCode) => {
      const {linkDevice} = await prepareLink(server);

      const response = await linkDevice(values);

      expect(response.body.code).toBe(expectedCode);
      expect((await linkDevice()).status).toBe(201);
    },
  );

  it("refuses another host's property", async () => {
    const {newTv, linkDevice} = await prepareLink(server);
    const other = await createRental(server);

    const response = await linkDevice({propertyId: other.property.id});

    expect(response.status).toBe(404);
    expect((await newTv.getSchedule()).property).toBeNull();
  });
});

describe('a TV that is linked already', () => {
  it('moves to another property of the same host', async () => {
    const {host, tv, linkDevice} = await prepareLink(server);
    const cabin = await createProperty(server, host, {name: 'Cabin'});

    await linkDevice({code: await tv.createLinkCode(), propertyId: cabin.id});

    expect((await tv.getSchedule()).property.name).toBe('Cabin');
  });

  it('is not taken over by another host', async () => {
    const {linkDevice} = await prepareLink(server);
    const owner = await createRental(server);

    const response = await linkDevice({code: await owner.tv.createLinkCode()});

    expect(response.body).toMatchObject({
      statusCode: 409,
      code: 'deviceLinkedElsewhere',
    });
    expect((await owner.tv.getSchedule()).property.id).toBe(owner.property.id);
  });

  it('is previewed with its property', async () => {
    const {tv, previewLink} = await prepareLink(server);
    const code = await tv.createLinkCode();

    const preview = await previewLink({
      code: code.toLowerCase(),
      propertyId: undefined,
    });

    expect(preview).toEqual({
      code,
      model: 'Chromecast',
      missingRights: [],
      linkedPropertyName: 'Harbour House',
      clearing: null,
    });
  });
});

describe('rule 15', () => {
  it('assigns the stay in progress, without a run', async () => {
    const {newTv, bookStay, linkDevice, listRuns} = await prepareLink(server);
    const stay = await bookStay();

    await linkDevice();
    await server.runDueWork();

    expect((await newTv.getSchedule()).activation.stayId).toBe(stay.id);
    expect(await listRuns()).toEqual([]);
  });

  it('assigns no stay between stays', async () => {
    const {newTv, bookStay, linkDevice} = await prepareLink(server);
    await bookStay(MATEO);

    await linkDevice();

    expect((await newTv.getSchedule()).activation).toEqual({
      id: expect.any(String),
      stayId: null,
    });
  });

  it.each([
    [
      'at the checkout of the stay in progress',
      ANA,
      {when: 'atCheckout', at: ANA.departureAt},
    ],
    [
      'before the next stay',
      MATEO,
      {when: 'beforeNextStay', at: MATEO.arrivalAt},
    ],
  ])('previews clearing %s', async (_name, booking, expectedClearing) => {
    const {bookStay, previewLink} = await prepareLink(server);
    await bookStay(booking);

    expect((await previewLink()).clearing).toEqual(expectedClearing);
  });

  it('previews clearing now when the TV holds a different stay', async () => {
    const {newTv, bookStay, previewLink} = await prepareLink(server);
    await bookStay();
    await newTv.sendHeartbeat({activeStayId: randomUUID()});

    expect((await previewLink()).clearing).toEqual({when: 'now', at: null});
  });

  it('unlinks without a run', async () => {
    const {newTv, bookStay, linkDevice, listRuns, requestAsHost} =
      await prepareLink(server);
    const stay = await bookStay();
    await linkDevice();

    await requestAsHost('DELETE', `/devices/${newTv.id}/link`);

    expect(await newTv.getSchedule(stay.id)).toMatchObject({
      property: null,
      activation: null,
      stays: [],
    });
    expect(await listRuns()).toEqual([]);
  });
});

describe('rule 21', () => {
  it('keeps the PIN of a TV that is unlinked', async () => {
    const {newTv, linkDevice, requestAsHost} = await prepareLink(server);
    await linkDevice();
    const {adminPinHash} = await newTv.getSchedule();

    await requestAsHost('DELETE', `/devices/${newTv.id}/link`);

    expect(await newTv.getSchedule()).toMatchObject({
      property: null,
      adminPinHash,
    });
  });
});
