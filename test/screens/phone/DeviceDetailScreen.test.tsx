import {screen} from '@testing-library/react-native';
import {
  buildDevice,
  buildProperty,
  DEVICE_ID,
} from '../../support/hostFactories';
import {openPropertyDetail} from '../../support/openPropertyDetail';
import {enterText, pressControl} from '../../support/renderPhoneApp';

const UPDATE_ROUTE = 'PATCH /devices/:id';
const UNLINK_ROUTE = 'DELETE /devices/:id/link';
const PREVIEW_ROUTE = 'GET /devices/:id/guest-mode-preview';

async function openDevice(device = buildDevice()) {
  const property = buildProperty({devices: [device]});
  const {server} = await openPropertyDetail(property);
  server.setRoute(UPDATE_ROUTE, ({body}) => Object.assign(device, body));
  server.setRoute(UNLINK_ROUTE, () => {
    property.devices = [];
  });
  server.setRoute(PREVIEW_ROUTE, () => ({when: 'now', at: null}));
  await pressControl(/^Loft/);
  return server;
}

async function saveRoomLabel(roomLabel: string) {
  await pressControl('Rename room');
  await enterText('Room label', roomLabel);
  await pressControl('Save');
}

it('explains a missing right', async () => {
  await openDevice(buildDevice({missingRights: ['removeAccounts']}));

  expect(
    screen.getByText(/isn’t allowed to remove accounts/),
  ).toBeOnTheScreen();
});

describe('renaming', () => {
  it('shows the new label', async () => {
    await openDevice();

    await saveRoomLabel(' Attic ');

    expect(screen.getByRole('header', {name: 'Attic'})).toBeOnTheScreen();
  });

  it('removes a label that was emptied', async () => {
    const server = await openDevice();

    await saveRoomLabel('  ');

    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([
      {body: {roomLabel: null}},
    ]);
  });

  it('refuses more than 40 characters', async () => {
    const server = await openDevice();

    await saveRoomLabel('a'.repeat(41));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use 40 characters or fewer.',
    );
    expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it('keeps the typed label when saving fails', async () => {
    const server = await openDevice();
    server.setFault({type: 'refuse', statusCode: 500}, UPDATE_ROUTE);

    await saveRoomLabel('Attic');

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
    expect(screen.getByLabelText('Room label')).toHaveDisplayValue('Attic');
  });
});

describe('closing a sheet with a typed label', () => {
  async function closeEditedSheet() {
    await openDevice();
    await pressControl('Rename room');
    await enterText('Room label', 'Attic');
    await pressControl('Close');
  }

  it('keeps the label after "Keep editing"', async () => {
    await closeEditedSheet();

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Room label')).toHaveDisplayValue('Attic');
  });

  it('closes the sheet after "Discard"', async () => {
    await closeEditedSheet();

    await pressControl('Discard');

    expect(screen.queryByRole('button', {name: 'Close'})).toBeNull();
  });
});

describe('changing the PIN', () => {
  it('saves the typed PIN', async () => {
    const server = await openDevice();
    await pressControl(/^Change admin PIN/);

    await enterText('Admin PIN', '0482');
    await pressControl('Save');

    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([
      {body: {adminPin: '0482'}},
    ]);
  });

  it('refuses fewer than four digits', async () => {
    const server = await openDevice();
    await pressControl(/^Change admin PIN/);

    await enterText('Admin PIN', '48');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter four digits.');
    expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it('generates another PIN', async () => {
    await openDevice();
    await pressControl(/^Change admin PIN/);
    const firstPin = screen.getByLabelText('Admin PIN').props.value;

    await pressControl('Generate another PIN');

    expect(screen.getByLabelText('Admin PIN')).toHaveDisplayValue(/^\d{4}$/);
    expect(screen.getByLabelText('Admin PIN')).not.toHaveDisplayValue(firstPin);
  });
});

describe('guest mode', () => {
  it('turns off after a confirmation', async () => {
    await openDevice();

    await pressControl(/^Guest mode/, 'switch');
    await pressControl('Turn off');

    expect(screen.getByRole('switch', {name: /^Guest mode/})).not.toBeChecked();
  });

  it('says beforehand that turning it on clears the TV', async () => {
    const server = await openDevice(buildDevice({guestMode: false}));

    await pressControl(/^Guest mode/, 'switch');

    expect(
      screen.getByText(
        'Everything signed in on this TV is cleared right away.',
      ),
    ).toBeOnTheScreen();
    expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it('turns on after a confirmation', async () => {
    await openDevice(buildDevice({guestMode: false}));

    await pressControl(/^Guest mode/, 'switch');
    await pressControl('Turn on');

    expect(screen.getByRole('switch', {name: /^Guest mode/})).toBeChecked();
  });

  it('cannot be turned on while the effect is unknown', async () => {
    const server = await openDevice(buildDevice({guestMode: false}));
    server.setFault(
      {type: 'refuse', statusCode: 404, code: 'notFound'},
      PREVIEW_ROUTE,
    );

    await pressControl(/^Guest mode/, 'switch');

    expect(screen.getByText('This no longer exists.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Turn on'})).toBeNull();
  });
});

describe('unlinking', () => {
  it('sends the request after the confirmation', async () => {
    const server = await openDevice();

    await pressControl('Unlink TV');
    await pressControl('Unlink');

    expect(server.getRequests(UNLINK_ROUTE)).toMatchObject([
      {params: {id: DEVICE_ID}},
    ]);
  });

  it('returns to the property without the TV', async () => {
    await openDevice();

    await pressControl('Unlink TV');
    await pressControl('Unlink');

    expect(
      await screen.findByText('Guests are signed out once a TV is linked.'),
    ).toBeOnTheScreen();
  });

  it('sends nothing when cancelled', async () => {
    const server = await openDevice();

    await pressControl('Unlink TV');
    await pressControl('Cancel');

    expect(server.getRequests(UNLINK_ROUTE)).toEqual([]);
  });
});
