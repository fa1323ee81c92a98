import {getProperty, listRuns, unlinkDevice} from '../src/api/generated';
import {CHECKOUT_TIME, expect, test} from './support/fixtures';
import {ADMIN_PIN} from './support/TestHost';

const HOTEL_ROOM_COUNT = 40;

test('a room move in a 40-room Apaleo hotel signs out only the vacated room', async ({
  apaleo,
  host,
  openTv,
}) => {
  for (let id = 101; id < 101 + HOTEL_ROOM_COUNT; id++) {
    apaleo.addUnit({id});
  }
  for (let id = 101; id < 140; id++) {
    apaleo.addBooking({
      id,
      unitId: id,
      firstName: id === 101 ? 'Ana' : 'Ben',
      status: 'inHouse',
      arrivalDate: '2027-01-14',
      departureDate: '2027-01-19',
    });
  }
  const connection = await host.connectProvider(apaleo);
  const [vacatedTv, neighborTv, newRoomTv] = [
    await openTv(),
    await openTv(),
    await openTv(),
  ];
  await host.linkTv(vacatedTv, (await host.findProperty('Room 101')).id);
  await host.linkTv(neighborTv, (await host.findProperty('Room 102')).id);
  await host.linkTv(newRoomTv, (await host.findProperty('Room 140')).id);
  await expect(vacatedTv.getText('Welcome, Ana')).toBeVisible();
  await expect(neighborTv.getText('Welcome, Ben')).toBeVisible();
  await vacatedTv.signInGuest();
  await neighborTv.signInGuest();

  apaleo.updateBooking(101, {unitId: 140});
  await host.syncConnection(connection.id);

  await expect(vacatedTv.getText('Room ready')).toBeVisible();
  await expect(newRoomTv.getText('Welcome, Ana')).toBeVisible();
  expect(await vacatedTv.listSignIns()).toEqual([]);
  expect(await neighborTv.listSignIns()).toContain('Netflix');
  const {data: runs} = await listRuns({client: host.client});
  expect(runs.items.map(run => run.propertyName)).not.toContain('Room 102');
});

test('Check out now on one TV signs out the other', async ({
  openOccupiedTv,
}) => {
  const [loftTv, bedroomTv] = [
    await openOccupiedTv('Loft'),
    await openOccupiedTv('Bedroom'),
  ];

  await loftTv.checkOutNow();

  await expect(bedroomTv.getText('Room ready')).toBeVisible();
  expect(await bedroomTv.listSignIns()).toEqual([]);
});

test('a checkout time chosen on one TV shows on the other', async ({
  openOccupiedTv,
}) => {
  const [loftTv, bedroomTv] = [
    await openOccupiedTv('Loft'),
    await openOccupiedTv('Bedroom'),
  ];

  await loftTv.selectControl('Check out');
  await loftTv.selectControl(/^Set checkout time/);
  await loftTv.selectControl(/^10:30/);

  await expect(bedroomTv.getText(/^Checkout Sun 10:30/)).toBeVisible();
});

test('"I’m still staying" restores the stay on every TV', async ({
  openOccupiedTv,
}) => {
  const [loftTv, bedroomTv] = [
    await openOccupiedTv('Loft'),
    await openOccupiedTv('Bedroom'),
  ];
  await loftTv.checkOutNow();
  await expect(bedroomTv.getText('Room ready')).toBeVisible();

  await loftTv.selectControl('Start watching');
  await loftTv.selectControl(/^I’m still staying/);

  await expect(bedroomTv.getText(/^Checkout Sun 11:00/)).toBeVisible();
});

test('a notice shows over the running app 15 minutes before checkout', async ({
  server,
  openOccupiedTv,
}) => {
  const tv = await openOccupiedTv();
  await tv.selectControl('Netflix');
  await expect(
    tv.page.getByRole('application', {name: 'Netflix'}),
  ).toBeVisible();
  const noticeShown = tv.expectTransientText(
    'Checkout at 11:00: this TV will sign out of all apps.',
  );

  await server.setClock('2027-01-17T10:45:00Z');

  await noticeShown;
});

test('a TV that was unplugged at checkout signs out when it is plugged in', async ({
  server,
  openOccupiedTv,
}) => {
  const tv = await openOccupiedTv();
  await tv.setPoweredOn(false);
  await server.setClock(CHECKOUT_TIME);

  await tv.setPoweredOn(true);

  await expect(tv.getText('Room ready')).toBeVisible();
  expect(await tv.listSignIns()).toEqual([]);
});

test('the next guest is welcomed on a TV without sign-ins', async ({
  server,
  host,
  home,
  hostaway,
  openOccupiedTv,
}) => {
  hostaway.addBooking({
    id: 2,
    unitId: 1,
    firstName: 'Mateo',
    arrivalDate: '2027-01-17',
    departureDate: '2027-01-20',
  });
  await host.syncConnection(home.connectionId);
  const tv = await openOccupiedTv();

  await server.setClock('2027-01-17T15:00:00Z');

  await expect(tv.getText('Welcome, Mateo')).toBeVisible();
  expect(await tv.listSignIns()).toEqual([]);
});

test('guest mode switched off on Admin reaches the server', async ({
  host,
  home,
  openOccupiedTv,
}) => {
  const tv = await openOccupiedTv();
  await tv.holdBackAndMenu();
  await tv.enterPin(ADMIN_PIN);

  await tv.selectControl(tv.page.getByRole('switch', {name: 'Guest mode'}));
  await tv.selectControl('Turn off');

  const getDevices = async () =>
    (await getProperty({client: host.client, path: {id: home.propertyId}})).data
      .devices;
  await expect.poll(getDevices).toMatchObject([{guestMode: false}]);
});

test('an unlinked TV returns to the reminder and keeps its sign-ins', async ({
  host,
  home,
  openOccupiedTv,
}) => {
  const tv = await openOccupiedTv();
  const {data: property} = await getProperty({
    client: host.client,
    path: {id: home.propertyId},
  });

  await unlinkDevice({client: host.client, path: {id: property.devices[0].id}});

  await expect(
    tv.getText('Please sign out of your apps before you leave'),
  ).toBeVisible();
  expect(await tv.listSignIns()).toContain('Netflix');
});

test('"Request setup by e-mail" mails the setup steps', async ({
  server,
  openTv,
}) => {
  const tv = await openTv();
  await tv.openSetup();

  await tv.selectControl('Request setup by e-mail');
  await tv.moveFocusTo(tv.page.getByRole('textbox', {name: 'E-mail address'}));
  await tv.page.keyboard.type('Owner@Example.com ');
  await tv.selectControl('Send');

  await expect(tv.getText('Check your inbox')).toBeVisible();
  expect((await server.waitForMail('owner@example.com')).text).toContain(
    'set-device-owner',
  );
});
