import {describe, expect} from 'vitest';
import {createCalendar, FakeIcalServer} from './fakes/fake-ical-server';
import {createSourceTest} from './source-test';

const AIRBNB = '-//Airbnb Inc//Hosting Calendar 1.0//EN';
const OTHER_PRODUCER = '-//Channel Manager//EN';
const DATES = ['DTSTART;VALUE=DATE:20270304', 'DTEND;VALUE=DATE:20270307'];
const ANA = ['UID:a', ...DATES, 'SUMMARY:Reserved - Ana'];
const ANA_STAY = {
  externalId: 'a',
  guestFirstName: 'Ana',
  status: 'confirmed',
  arrival: {date: '2027-03-04', time: null},
  departure: {date: '2027-03-07', time: null},
};

const it = createSourceTest(FakeIcalServer).extend(
  'readFeed',
  ({server, connection}) =>
    (body: string | Buffer) => {
      server.replyOverride = {status: 200, body};
      return connection.readSnapshot();
    },
);

describe('feed syntax', () => {
  const feed = createCalendar([ANA]);

  it.for([
    ['LF line ends', feed.replaceAll('\r\n', '\n')],
    ['a byte-order mark', `\uFEFF${feed}`],
    [
      'folded lines',
      feed.replace('Reserved - Ana', 'Reser\r\n ved - A\r\n\tna'),
    ],
    ['no final line end', feed.trimEnd()],
    ['blank lines', feed.replaceAll('\r\n', '\r\n\r\n')],
    ['dates without VALUE=DATE', feed.replaceAll(';VALUE=DATE', '')],
    ['a duration', feed.replace(DATES[1], 'DURATION:P3D')],
    [
      'an alarm',
      feed.replace(
        'UID:a',
        'BEGIN:VALARM\r\nSUMMARY:Blocked\r\nEND:VALARM\r\nUID:a',
      ),
    ],
  ])('reads a feed with %s', async ([, body], {readFeed}) => {
    expect(await readFeed(body)).toMatchObject({
      stays: [ANA_STAY],
      skippedRecords: [],
    });
  });

  it('skips only the event with a syntax error', async ({readFeed}) => {
    const body = createCalendar([
      ['UID:b', ...DATES, 'a line without a colon'],
      ANA,
    ]);

    expect(await readFeed(body)).toMatchObject({
      stays: [ANA_STAY],
      skippedRecords: [{recordType: 'stay'}],
    });
  });

  it('ignores years of past events', async ({readFeed}) => {
    const pastEvents = Array.from({length: 2_000}, (_, index) => [
      `UID:past-${index}`,
      `DTSTART;VALUE=DATE:${2017 + (index % 10)}0304`,
      'SUMMARY:Old label',
    ]);

    expect(await readFeed(createCalendar([...pastEvents, ANA]))).toMatchObject({
      stays: [ANA_STAY],
      skippedRecords: [],
    });
  });

  it('keeps the confirmed one of two events with one UID', async ({
    readFeed,
  }) => {
    const body = createCalendar([[...ANA, 'STATUS:CANCELLED'], ANA]);

    expect((await readFeed(body)).stays).toMatchObject([ANA_STAY]);
  });

  it('keeps events without a UID apart', async ({readFeed}) => {
    const body = createCalendar([
      ANA.slice(1),
      ['DTSTART;VALUE=DATE:20270307', 'SUMMARY:Reserved'],
    ]);

    expect((await readFeed(body)).stays).toHaveLength(2);
  });
});

describe('event times', () => {
  const createTimedFeed = (end: string) =>
    createCalendar([
      ['UID:a', 'DTSTART:20270304T150000Z', end, 'SUMMARY:Reserved'],
    ]);

  it.for([
    ['DTEND:20270307T110000Z', {instant: '2027-03-07T11:00:00.000Z'}],
    [
      'DTEND;TZID=America/New_York:20270307T110000',
      {instant: '2027-03-07T16:00:00.000Z'},
    ],
    [
      'DTEND;TZID="America/New_York":20270314T110000',
      {instant: '2027-03-14T15:00:00.000Z'},
    ],
    ['DTEND:20270307T110000', {date: '2027-03-07', time: '11:00'}],
    ['DURATION:P2DT20H', {instant: '2027-03-07T11:00:00.000Z'}],
  ] as const)('reads %s', async ([end, departure], {readFeed}) => {
    expect((await readFeed(createTimedFeed(end))).stays[0].departure).toEqual(
      departure,
    );
  });

  it('resolves a zone that only the feed defines', async ({readFeed}) => {
    const definition = [
      'BEGIN:VTIMEZONE',
      'TZID:Tokyo Standard Time',
      'BEGIN:STANDARD',
      'DTSTART:16010101T000000',
      'TZOFFSETFROM:+0900',
      'TZOFFSETTO:+0900',
      'END:STANDARD',
      'END:VTIMEZONE',
      'BEGIN:VEVENT',
    ].join('\r\n');
    const feed = createTimedFeed(
      'DTEND;TZID=Tokyo Standard Time:20270307T110000',
    );

    const {stays} = await readFeed(feed.replace('BEGIN:VEVENT', definition));

    expect(stays[0].departure).toEqual({instant: '2027-03-07T02:00:00.000Z'});
  });

  it('accepts a same-day event with a start time and an end date', async ({
    readFeed,
  }) => {
    expect(
      (await readFeed(createTimedFeed('DTEND;VALUE=DATE:20270304'))).stays,
    ).toHaveLength(1);
  });

  it.for([
    ['DTEND;TZID=Undefined Zone:20270307T110000', 'DTEND'],
    ['DTEND;VALUE=DATE:20270431', 'DTEND'],
    ['X-NO-END:1', 'DTEND'],
    ['DTEND:20270307T110000Z\r\nRRULE:FREQ=WEEKLY', 'RRULE'],
  ])('skips an event with %j', async ([end, field], {readFeed}) => {
    expect(await readFeed(createTimedFeed(end))).toMatchObject({
      stays: [],
      skippedRecords: [{recordId: 'a', invalidFields: [field]}],
    });
  });
});

describe('event summaries', () => {
  const createSummaryFeed = (summary: string, productId?: string) =>
    createCalendar([['UID:a', ...DATES, `SUMMARY:${summary}`]], productId);

  it.for([
    ['Reserved', null],
    ['Réservée', null],
    ['Réservée - Zoé', 'Zoé'],
    ['RESERVADA - José García', 'José'],
    ['Reserviert – Anne-Marie', 'Anne-Marie'],
    ['Reserved - Mr Smith', null],
    ['Reserved - Smith\\, John', null],
    ['Reserved - Blocked', 'Blocked'],
  ] as const)(
    'reads %j as a stay of %s',
    async ([summary, guestFirstName], {readFeed}) => {
      expect((await readFeed(createSummaryFeed(summary))).stays).toMatchObject([
        {guestFirstName},
      ]);
    },
  );

  it.for([
    'Airbnb (Not available)',
    'Blocked',
    'Indisponible',
    'Nicht verfügbar',
    'Provisoire - Zoé',
    'Tentative - Ana',
  ])('reads no stay from %j', async (summary, {readFeed}) => {
    expect(
      await readFeed(createSummaryFeed(summary, OTHER_PRODUCER)),
    ).toMatchObject({
      stays: [],
      skippedRecords: [],
    });
  });

  it('reports an Airbnb event with an unrecognized label', async ({
    readFeed,
  }) => {
    expect(
      await readFeed(createSummaryFeed('Maintenance', AIRBNB)),
    ).toMatchObject({
      stays: [],
      skippedRecords: [{invalidFields: ['SUMMARY']}],
    });
  });

  it('takes no name from another producer’s free text', async ({readFeed}) => {
    const {stays} = await readFeed(
      createSummaryFeed('Smith (4 guests)', OTHER_PRODUCER),
    );

    expect(stays).toMatchObject([{status: 'confirmed', guestFirstName: null}]);
  });

  it.for([
    [
      'producer',
      createCalendar([], '-//admin.booking.com\\\\\\, b.v.//NONSGML v1.0//EN'),
    ],
    ['summaries', createSummaryFeed('CLOSED - Not available', OTHER_PRODUCER)],
  ])('rejects a Booking.com feed by its %s', async ([, body], {readFeed}) => {
    await expect(readFeed(body)).rejects.toMatchObject({
      failure: 'feedUnsupported',
    });
  });
});
