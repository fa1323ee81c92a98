import {act, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {REQUEST_TIMEOUT_MS} from '../../../src/api/ApiClient';
import {
  buildDevice,
  buildProperty,
  buildRun,
  buildStay,
  createId,
  NOW,
  RUN_ID,
  STAY_ID,
} from '../../support/hostFactories';
import {openPropertyDetail} from '../../support/openPropertyDetail';
import {
  advanceTime,
  pickDateTime,
  pressControl,
  sendChangeEvent,
} from '../../support/renderPhoneApp';

const SIGN_OUT_ROUTE = 'POST /properties/:id/sign-out';
const SET_LATE_CHECKOUT_ROUTE = 'PUT /reservations/:id/late-checkout';
const REMOVE_LATE_CHECKOUT_ROUTE = 'DELETE /reservations/:id/late-checkout';

async function openProperty(property = buildProperty()) {
  const phone = await openPropertyDetail(property);
  phone.server.setRoute(SIGN_OUT_ROUTE, () => undefined);
  phone.server.setRoute(SET_LATE_CHECKOUT_ROUTE, () => buildStay());
  phone.server.setRoute(REMOVE_LATE_CHECKOUT_ROUTE, () => undefined);
  return phone;
}

it('shows the current guest and the checkout', async () => {
  await openProperty();

  expect(screen.getByText('Ana')).toBeOnTheScreen();
  expect(screen.getByText('Checkout today 11:00')).toBeOnTheScreen();
});

it('counts down each minute', async () => {
  await openProperty();

  await advanceTime(60_000);

  expect(screen.getByText('1 h 18 min left')).toBeOnTheScreen();
});

it('says when the guest chose an earlier checkout', async () => {
  await openProperty(
    buildProperty({
      currentStay: buildStay({checkoutAt: '2027-01-10T10:00:00.000Z'}),
    }),
  );

  expect(
    screen.getByText(
      'The guest chose this time. The booking ends today 11:00.',
    ),
  ).toBeOnTheScreen();
});

it('lists an upcoming stay in the property’s zone', async () => {
  const stay = buildStay({
    arrivalAt: '2027-01-11T06:00:00.000Z',
    checkoutAt: '2027-01-13T02:00:00.000Z',
  });

  await openProperty(
    buildProperty({timeZone: 'Asia/Tokyo', upcomingStays: [stay]}),
  );

  expect(screen.getByText('Tomorrow 15:00 – Wed 11:00')).toBeOnTheScreen();
});

it('names the provider, the last sync and the zone', async () => {
  await openProperty(buildProperty({timeZone: 'Asia/Tokyo'}));

  expect(
    screen.getByText('Hostaway · synced just now · Tokyo time'),
  ).toBeOnTheScreen();
});

it('shows when an offline TV was last seen', async () => {
  const device = buildDevice({
    isOnline: false,
    lastSeenAt: '2027-01-10T07:30:00.000Z',
  });

  await openProperty(buildProperty({devices: [device]}));

  expect(
    screen.getByRole('button', {name: 'Loft, Offline, Last seen 2 h ago'}),
  ).toBeOnTheScreen();
});

it('leads from a partial checkout to its result', async () => {
  const device = buildDevice({
    state: 'error',
    lastRun: {runId: RUN_ID, result: 'partial', at: NOW},
  });
  const {server} = await openProperty(
    buildProperty({problems: ['partialCheckout'], devices: [device]}),
  );
  server.setRoute('GET /runs/:id', () => buildRun());

  await pressControl('See result');

  expect(server.getRequests('GET /runs/:id')[0].params).toEqual({id: RUN_ID});
});

it('says that a deleted property no longer exists', async () => {
  const phone = await openProperty();

  phone.server.setFault(
    {type: 'refuse', statusCode: 404, code: 'notFound'},
    'GET /properties/:id',
  );
  await sendChangeEvent(phone, 'properties');

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

describe('Sign out now', () => {
  it('asks first and names the guest', async () => {
    const {server} = await openProperty();

    await pressControl('Sign out now');

    expect(screen.getByText('Sign Ana out now?')).toBeOnTheScreen();
    expect(server.getRequests(SIGN_OUT_ROUTE)).toEqual([]);
  });

  it('sends the stay that the host saw, although another has begun', async () => {
    const property = buildProperty();
    const phone = await openProperty(property);
    await pressControl('Sign out now');
    property.currentStay = buildStay({
      id: createId(20),
      guestFirstName: 'Mateo',
    });
    await sendChangeEvent(phone, 'properties');

    await pressControl('Sign out');

    expect(phone.server.getRequests(SIGN_OUT_ROUTE)).toMatchObject([
      {body: {reservationId: STAY_ID}},
    ]);
  });

  it('requests a clear pass between stays', async () => {
    const {server} = await openProperty(buildProperty({currentStay: null}));

    await pressControl('Sign out now');
    await pressControl('Sign out');

    expect(server.getRequests(SIGN_OUT_ROUTE)).toMatchObject([
      {body: {reservationId: null}},
    ]);
  });

  it('fails offline and is not sent later', async () => {
    const {server, networkMonitor} = await openProperty();
    server.setFault({type: 'unreachable'});
    await act(async () => networkMonitor.setConnected(false));
    await pressControl('Sign out now');
    await pressControl('Sign out');

    server.setFault(null);
    await act(async () => networkMonitor.setConnected(true));
    await advanceTime(5_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be reached/);
    expect(server.getRequests(SIGN_OUT_ROUTE)).toHaveLength(1);
  });

  it('is not offered without a TV in guest mode', async () => {
    await openProperty(
      buildProperty({devices: [buildDevice({guestMode: false})]}),
    );

    expect(screen.queryByRole('button', {name: 'Sign out now'})).toBeNull();
  });
});

describe('Late checkout', () => {
  it('adds the hours of a shortcut to the departure', async () => {
    const {server} = await openProperty();
    await pressControl('Late checkout');

    await pressControl('+2 h');
    await pressControl('Save');

    expect(server.getRequests(SET_LATE_CHECKOUT_ROUTE)).toMatchObject([
      {params: {id: STAY_ID}, body: {checkoutAt: '2027-01-10T13:00:00.000Z'}},
    ]);
  });

  it('reads the picked date and time in the property’s zone', async () => {
    const {server} = await openProperty(
      buildProperty({timeZone: 'America/New_York'}),
    );
    await pressControl('Late checkout');

    await pickDateTime(/^Date/, '2027-01-11');
    await pickDateTime(/^Time/, '14:30');
    await pressControl('Save');

    expect(server.getRequests(SET_LATE_CHECKOUT_ROUTE)).toMatchObject([
      {body: {checkoutAt: '2027-01-11T19:30:00.000Z'}},
    ]);
  });

  it('explains an overlap with the next guest', async () => {
    const {server} = await openProperty();
    server.setFault(
      {type: 'refuse', statusCode: 409, code: 'lateCheckoutOverlaps'},
      SET_LATE_CHECKOUT_ROUTE,
    );
    await pressControl('Late checkout');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /The next guest arrives before then/,
    );
  });

  it('reports a save that fails after its sheet was closed', async () => {
    const {server} = await openProperty();
    server.setFault(
      {type: 'delay', delayMs: REQUEST_TIMEOUT_MS},
      SET_LATE_CHECKOUT_ROUTE,
    );
    await pressControl('Late checkout');
    await pressControl('Save');
    await pressControl('Close');

    server.setFault(
      {type: 'refuse', statusCode: 409, code: 'lateCheckoutOverlaps'},
      SET_LATE_CHECKOUT_ROUTE,
    );
    await advanceTime(REQUEST_TIMEOUT_MS + 1_000);

    expect(
      screen.getByText(/^Your last action failed\. The next guest arrives/),
    ).toBeOnTheScreen();
  });

  it('is removed after a confirmation', async () => {
    const {server} = await openProperty(
      buildProperty({currentStay: buildStay({hasLateCheckout: true})}),
    );
    await pressControl('Late checkout');

    await pressControl('Remove late checkout');
    await pressControl('Remove');

    expect(server.getRequests(REMOVE_LATE_CHECKOUT_ROUTE)).toHaveLength(1);
    expect(screen.getByText('Late checkout removed')).toBeOnTheScreen();
  });

  it('confirms the removal without a nested modal, which iOS cannot close', async () => {
    await openProperty(
      buildProperty({currentStay: buildStay({hasLateCheckout: true})}),
    );
    await pressControl('Late checkout');

    await pressControl('Remove late checkout');

    expect(screen.getByText('Remove the late checkout?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });
});
