import {act, fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl, ScrollView} from 'react-native';
import type {PropertySummary} from '../../../src/api/generated';
import {createPhone, type Phone} from '../../support/createPhone';
import {
  buildOverview,
  buildPage,
  buildProperty,
  createId,
} from '../../support/hostFactories';
import {
  advanceTime,
  enterText,
  pressControl,
  renderPhoneApp,
  sendChangeEvent,
} from '../../support/renderPhoneApp';

const PAGE_SIZE = 50;
const RETRIES_DURATION_MS = 5_000;

function createPhoneWithProperties(properties: PropertySummary[]) {
  const phone = createPhone();
  phone.server.setRoute('GET /properties', ({query}) => {
    const matches = properties.filter(({name}) =>
      name.includes(query.search ?? ''),
    );
    const offset = Number(query.cursor ?? 0);
    const end = offset + PAGE_SIZE;
    return buildPage(
      matches.slice(offset, end),
      end < matches.length ? String(end) : null,
    );
  });
  return phone;
}

it('asks to connect a booking system when there are no properties', async () => {
  await renderPhoneApp();

  expect(
    screen.getByText('Connect a booking system to see properties'),
  ).toBeOnTheScreen();
});

it('shows a property with its status, TV count and next checkout', async () => {
  await renderPhoneApp(
    createPhoneWithProperties([buildProperty({deviceCount: 3})]),
  );

  expect(
    screen.getByRole('button', {
      name: 'Harbour House, Occupied, 3 TVs, Today 11:00, 1 h 19 min',
    }),
  ).toBeOnTheScreen();
});

it('names the zone of a property whose UTC offset differs from the phone’s', async () => {
  const property = buildProperty({
    timeZone: 'America/New_York',
    nextCheckoutAt: '2027-01-11T16:00:00.000Z',
  });

  await renderPhoneApp(createPhoneWithProperties([property]));

  expect(screen.getByText('Tomorrow 11:00 · New York time')).toBeOnTheScreen();
});

it('lists a property with a problem under "Needs attention"', async () => {
  await renderPhoneApp(
    createPhoneWithProperties([buildProperty({problems: ['partialCheckout']})]),
  );

  expect(
    screen.getByRole('header', {name: 'Needs attention'}),
  ).toBeOnTheScreen();
});

it('shows a problem in place of the status', async () => {
  await renderPhoneApp(
    createPhoneWithProperties([buildProperty({problems: ['partialCheckout']})]),
  );

  expect(
    screen.getByRole('button', {name: /^Harbour House, Partial/}),
  ).toBeOnTheScreen();
});

it('shows the totals of all properties', async () => {
  const phone = createPhoneWithProperties([buildProperty()]);
  phone.server.setRoute('GET /properties/overview', () =>
    buildOverview({deviceCount: 9, onlineDeviceCount: 8}),
  );

  await renderPhoneApp(phone);

  expect(screen.getByLabelText('TVs online: 8/9')).toBeOnTheScreen();
});

describe('search', () => {
  const properties = [
    buildProperty(),
    buildProperty({id: createId(10), name: 'Pine Cabin'}),
  ];

  it('shows the server’s matches for the trimmed text', async () => {
    await renderPhoneApp(createPhoneWithProperties(properties));

    await enterText('Search properties', ' Pine ');
    await advanceTime(500);
    await advanceTime(100);

    expect(screen.getByText('Pine Cabin')).toBeOnTheScreen();
    expect(screen.queryByText('Harbour House')).toBeNull();
  });

  it('keeps the field when nothing matches', async () => {
    await renderPhoneApp(createPhoneWithProperties(properties));

    await enterText('Search properties', 'Castle');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search properties')).toHaveDisplayValue(
      'Castle',
    );
  });
});

describe('with 2,000 properties', () => {
  const properties = Array.from({length: 2_000}, (_, index) =>
    buildProperty({id: createId(100 + index), name: `Cabin ${index}`}),
  );

  async function scrollToEnd() {
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
      nativeEvent: {
        contentOffset: {x: 0, y: 9_000},
        contentSize: {width: 400, height: 10_000},
        layoutMeasurement: {width: 400, height: 900},
      },
    });
    await advanceTime(500);
  }

  function listRequestedCursors({server}: Phone) {
    return server.getRequests('GET /properties').map(({query}) => query.cursor);
  }

  it('requests only the first page', async () => {
    const {server} = await renderPhoneApp(
      createPhoneWithProperties(properties),
    );

    expect(
      server.getRequests('GET /properties').filter(({query}) => query.cursor),
    ).toEqual([]);
  });

  it('mounts only the rows near the viewport', async () => {
    await renderPhoneApp(createPhoneWithProperties(properties));

    expect(screen.getAllByText(/^Cabin/).length).toBeLessThan(PAGE_SIZE / 2);
  });

  it('requests the next page near the end of the list', async () => {
    const phone = await renderPhoneApp(createPhoneWithProperties(properties));

    await scrollToEnd();

    expect(listRequestedCursors(phone)).toContain('50');
  });

  it('requests the next page when the end is reached during a refetch', async () => {
    const phone = await renderPhoneApp(createPhoneWithProperties(properties));
    phone.server.setFault({type: 'delay', delayMs: 2_000}, 'GET /properties');
    await sendChangeEvent(phone, 'properties');

    await scrollToEnd();
    await advanceTime(2_000);

    expect(listRequestedCursors(phone)).toContain('50');
  });

  it('requests the next page again when a change cancels its request', async () => {
    const phone = await renderPhoneApp(createPhoneWithProperties(properties));
    phone.server.setFault({type: 'delay', delayMs: 2_000}, 'GET /properties');
    await scrollToEnd();

    await sendChangeEvent(phone, 'properties');
    await advanceTime(2_000);

    expect(listRequestedCursors(phone).slice(-3)).toEqual([
      '50',
      undefined,
      '50',
    ]);
  });
});

describe('updates', () => {
  it('shows a change that the event stream announces', async () => {
    const property = buildProperty();
    const phone = await renderPhoneApp(createPhoneWithProperties([property]));

    property.status = 'ready';
    await sendChangeEvent(phone, 'properties');

    expect(
      screen.getByRole('button', {name: /^Harbour House, Ready/}),
    ).toBeOnTheScreen();
  });

  it('notices within a minute that a TV has gone offline', async () => {
    const property = buildProperty();
    await renderPhoneApp(createPhoneWithProperties([property]));

    property.problems = ['deviceOffline'];
    await advanceTime(61_000);

    expect(
      screen.getByRole('button', {name: /^Harbour House, Offline/}),
    ).toBeOnTheScreen();
  });

  it('refetches on a pull', async () => {
    const property = buildProperty();
    await renderPhoneApp(createPhoneWithProperties([property]));

    property.name = 'Harbour Loft';
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Harbour Loft')).toBeOnTheScreen();
  });
});

describe('without a reply', () => {
  it('shows a skeleton while loading', async () => {
    const phone = createPhone();
    phone.server.setFault({type: 'delay', delayMs: 5_000});

    await renderPhoneApp(phone);

    expect(
      screen.getByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();
  });

  it('loads on "Try again" after a failure', async () => {
    const phone = createPhoneWithProperties([buildProperty()]);
    phone.server.setFault({type: 'refuse', statusCode: 500}, 'GET /properties');
    await renderPhoneApp(phone);
    await advanceTime(RETRIES_DURATION_MS);
    phone.server.setFault(null, 'GET /properties');

    await pressControl('Try again');

    expect(screen.getByText('Harbour House')).toBeOnTheScreen();
  });

  it('keeps the list offline, with a notice', async () => {
    const phone = await renderPhoneApp(
      createPhoneWithProperties([buildProperty()]),
    );

    await act(async () => phone.networkMonitor.setConnected(false));

    expect(
      screen.getByText('You’re offline. This may be out of date.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Harbour House')).toBeOnTheScreen();
  });

  it('says that it is offline when it starts without a network', async () => {
    const phone = createPhoneWithProperties([buildProperty()]);
    phone.networkMonitor.setConnected(false);

    await renderPhoneApp(phone);

    expect(
      screen.getByRole('header', {name: 'You’re offline'}),
    ).toBeOnTheScreen();
  });

  it('loads when the network returns', async () => {
    const phone = createPhoneWithProperties([buildProperty()]);
    phone.networkMonitor.setConnected(false);
    await renderPhoneApp(phone);

    await act(async () => phone.networkMonitor.setConnected(true));

    expect(await screen.findByText('Harbour House')).toBeOnTheScreen();
  });
});
