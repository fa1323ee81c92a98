import {screen} from '@testing-library/react-native';
import {REQUEST_TIMEOUT_MS} from '../../../src/api/ApiClient';
import {buildProperty, buildStay, STAY_ID} from '../../support/hostFactories';
import {openPropertyDetail} from '../../support/openPropertyDetail';
import {
  advanceTime,
  enterText,
  pickDateTime,
  pressControl,
  pressInDialog,
} from '../../support/renderPhoneApp';

const CREATE_ROUTE = 'POST /properties/:id/manual-stays';
const UPDATE_ROUTE = 'PUT /manual-stays/:id';
const CANCEL_ROUTE = 'DELETE /manual-stays/:id';

const upcomingStay = buildStay({
  guestFirstName: 'Mateo',
  isManual: true,
  arrivalAt: '2027-01-22T20:00:00.000Z',
  departureAt: '2027-01-25T16:00:00.000Z',
  checkoutAt: '2027-01-25T16:00:00.000Z',
});

async function openStayForm(buttonName: string | RegExp, overrides = {}) {
  const {server} = await openPropertyDetail(
    buildProperty({currentStay: null, ...overrides}),
  );
  server.setRoute(CREATE_ROUTE, () => buildStay());
  server.setRoute(UPDATE_ROUTE, () => buildStay());
  server.setRoute(CANCEL_ROUTE, () => {});
  await pressControl(buttonName);
  return server;
}

const openNewStay = (overrides = {}) => openStayForm(/^Add a stay/, overrides);
const openUpcomingStay = () =>
  openStayForm(/^Mateo/, {
    timeZone: 'America/New_York',
    upcomingStays: [upcomingStay],
  });

describe('adding', () => {
  it('sends the name and the picked times', async () => {
    const server = await openNewStay();
    await enterText(/^Guest’s first name/, ' Inês ');
    await pickDateTime(/^Arrival/, '2027-02-01');
    await pickDateTime(/^Departure/, '2027-02-04');
    await pickDateTime(/^Checkout time/, '12:30');

    await pressControl('Save');

    expect(server.getRequests(CREATE_ROUTE)[0].body).toEqual({
      guestFirstName: 'Inês',
      arrivalDate: '2027-02-01',
      arrivalTime: '15:00',
      departureDate: '2027-02-04',
      departureTime: '12:30',
    });
  });

  it('starts on the property’s own date', async () => {
    const server = await openNewStay({timeZone: 'Pacific/Honolulu'});

    await pressControl('Save');

    expect(server.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
      arrivalDate: '2027-01-09',
      departureDate: '2027-01-10',
    });
  });

  it('refuses a departure before the arrival', async () => {
    const server = await openNewStay();
    await pickDateTime(/^Departure/, '2027-01-10');

    await pressControl('Save');

    expect(screen.getByText('Must be after the arrival.')).toBeOnTheScreen();
    expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  it('explains an overlap', async () => {
    const server = await openNewStay();
    server.setFault(
      {type: 'refuse', statusCode: 409, code: 'stayOverlaps'},
      CREATE_ROUTE,
    );

    await pressControl('Save');

    expect(screen.getByText(/overlaps these dates/)).toBeOnTheScreen();
  });

  describe('a save that fails after the form was closed', () => {
    const FAILURE_MESSAGE =
      /^Your last action failed\. Afterstay can’t be reached/;

    beforeEach(async () => {
      const server = await openNewStay();
      server.setFault(
        {type: 'delay', delayMs: REQUEST_TIMEOUT_MS},
        CREATE_ROUTE,
      );
      await pressControl('Save');
      await pressControl('Close');
      await advanceTime(REQUEST_TIMEOUT_MS / 2);
      await advanceTime(REQUEST_TIMEOUT_MS / 2);
    });

    it('is reported', () => {
      expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    });

    it('stays on the screen long enough to be read', async () => {
      await advanceTime(8_000);

      expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    });
  });

  it('first asks for a missing time zone', async () => {
    await openNewStay({timeZone: null});

    await pressControl('Set time zone');

    expect(
      screen.getByRole('header', {name: 'Property settings'}),
    ).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('uses the property’s wall-clock times', async () => {
    const server = await openUpcomingStay();
    await pickDateTime(/^Departure/, '2027-01-26');

    await pressControl('Save');

    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([
      {
        params: {id: STAY_ID},
        body: {
          arrivalDate: '2027-01-22',
          arrivalTime: '15:00',
          departureDate: '2027-01-26',
          departureTime: '11:00',
        },
      },
    ]);
  });

  it('keeps the departure when the arrival moves within the stay', async () => {
    await openUpcomingStay();

    await pickDateTime(/^Arrival/, '2027-01-23');

    expect(screen.getByText('2 nights')).toBeOnTheScreen();
  });

  it('keeps the nights when the arrival passes the departure', async () => {
    await openUpcomingStay();

    await pickDateTime(/^Arrival/, '2027-03-01');

    expect(screen.getByText('3 nights')).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  it('cancels the stay after the confirmation', async () => {
    const server = await openUpcomingStay();

    await pressControl('Cancel stay');
    await pressInDialog('Cancel stay');

    expect(server.getRequests(CANCEL_ROUTE)).toMatchObject([
      {params: {id: STAY_ID}},
    ]);
  });

  it('does not ask about the edits of a cancelled stay', async () => {
    await openUpcomingStay();
    await enterText(/^Guest’s first name/, 'Matt');

    await pressControl('Cancel stay');
    await pressInDialog('Cancel stay');

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('warns that a stay in progress is signed out', async () => {
    await openStayForm('Edit stay', {currentStay: buildStay({isManual: true})});

    await pressControl('Cancel stay');

    expect(
      screen.getByText(/sign out of every app right away/),
    ).toBeOnTheScreen();
  });
});
