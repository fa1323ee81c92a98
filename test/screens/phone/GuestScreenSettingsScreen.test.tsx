import {screen} from '@testing-library/react-native';
import {createId} from '../../support/hostFactories';
import {openPropertyDetail} from '../../support/openPropertyDetail';
import {enterText, pressControl} from '../../support/renderPhoneApp';
import {buildGuestScreen} from '../../support/setupFactories';

const UPDATE_ROUTE = 'PATCH /properties/:id/guest-screen';
const UPLOAD_ROUTE = 'PUT /properties/:id/photo';
const MEGABYTE = 1024 * 1024;
const photo = {id: createId(10), thumbnailDataUri: 'data:image/jpeg;base64,'};
const file = {
  uri: 'file:///terrace.jpg',
  name: 'terrace.jpg',
  type: 'image/jpeg',
};
const wifi = {ssid: 'Harbour', password: 'sardines'};
const netflix = {
  packageName: 'com.netflix.ninja',
  label: 'Netflix',
  isCleared: true,
};

async function openGuestScreen(overrides = {}) {
  const guestScreen = buildGuestScreen(overrides);
  const phone = await openPropertyDetail();
  phone.server.setRoute('GET /properties/:id/guest-screen', () => guestScreen);
  phone.server.setRoute(UPDATE_ROUTE, () => guestScreen);
  phone.server.setRoute(UPLOAD_ROUTE, () => ({...guestScreen, photo}));
  phone.server.setRoute('DELETE /properties/:id/photo', () => ({
    ...guestScreen,
    photo: null,
  }));
  await pressControl(/^Guest screen/);
  await screen.findByText('Network name', {includeHiddenElements: true});
  return phone;
}

/** Presses Save and returns the request's body, or undefined when the form refused it. */
async function saveForm({server}) {
  await pressControl('Save');
  return server.getRequests(UPDATE_ROUTE)[0]?.body;
}

describe('the photo', () => {
  it('shows after its upload', async () => {
    const phone = await openGuestScreen();
    phone.photoPicker.photo = {byteCount: MEGABYTE, file};

    await pressControl('Add photo');

    expect(
      await screen.findByRole('img', {name: 'Background photo'}),
    ).toBeOnTheScreen();
  });

  it('is uploaded as a file reference, not as JSON', async () => {
    const phone = await openGuestScreen();
    const append = jest.spyOn(FormData.prototype, 'append');
    phone.photoPicker.photo = {byteCount: MEGABYTE, file};

    await pressControl('Add photo');

    expect(append.mock.calls).toEqual([['photo', file]]);
  });

  it('is refused over 15 MB without an upload', async () => {
    const phone = await openGuestScreen();
    phone.photoPicker.photo = {byteCount: 15 * MEGABYTE + 1, file};

    await pressControl('Add photo');

    expect(screen.getByText(/larger than 15\sMB/)).toBeOnTheScreen();
    expect(phone.server.getRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  it('is not uploaded when the picker is cancelled', async () => {
    const {server} = await openGuestScreen({photo});

    await pressControl('Replace photo');

    expect(server.getRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  it('explains a file that the server cannot read', async () => {
    const phone = await openGuestScreen();
    phone.photoPicker.photo = {byteCount: MEGABYTE, file};
    phone.server.setFault(
      {type: 'refuse', statusCode: 400, code: 'photoUnreadable'},
      UPLOAD_ROUTE,
    );

    await pressControl('Add photo');

    expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
  });

  it('is removed after a confirmation', async () => {
    await openGuestScreen({photo});

    await pressControl('Remove photo');
    await pressControl('Remove');

    expect(screen.getByRole('button', {name: 'Add photo'})).toBeOnTheScreen();
  });

  it('leaves unsaved text in the form', async () => {
    const phone = await openGuestScreen();
    phone.photoPicker.photo = {byteCount: MEGABYTE, file};
    await enterText('Note for guests', 'Welcome!');

    await pressControl('Add photo');

    expect(screen.getByDisplayValue('Welcome!')).toBeOnTheScreen();
  });
});

describe('Wi-Fi', () => {
  it('keeps the spaces of a password', async () => {
    const phone = await openGuestScreen();

    await enterText('Network name', 'Harbour');
    await enterText('Password', ' sardines ');

    expect((await saveForm(phone)).wifi).toEqual({
      ssid: 'Harbour',
      password: ' sardines ',
    });
  });

  it('has no password on an open network', async () => {
    const phone = await openGuestScreen({wifi});

    await pressControl(/^Open network/, 'switch');

    expect((await saveForm(phone)).wifi).toEqual({
      ssid: 'Harbour',
      password: null,
    });
  });

  it('requires the password of any other network', async () => {
    const phone = await openGuestScreen();

    await enterText('Network name', 'Harbour');

    expect(await saveForm(phone)).toBeUndefined();
    expect(screen.getByText(/^Enter the password/)).toBeOnTheScreen();
  });

  it('is removed by emptying its fields', async () => {
    const phone = await openGuestScreen({wifi});

    await enterText('Network name', '');
    await enterText('Password', '');

    expect((await saveForm(phone)).wifi).toBeNull();
  });
});

describe('the note', () => {
  it('is saved with 500 characters', async () => {
    const phone = await openGuestScreen();

    await enterText('Note for guests', 'x'.repeat(500));

    expect((await saveForm(phone)).hostNote).toHaveLength(500);
  });

  it('is refused with 501 characters', async () => {
    const phone = await openGuestScreen();

    await enterText('Note for guests', 'x'.repeat(501));

    expect(await saveForm(phone)).toBeUndefined();
    expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  });
});

it('saves the language', async () => {
  const phone = await openGuestScreen();

  await pressControl(/^Language/);
  await pressControl('Deutsch', 'radio');

  expect((await saveForm(phone)).language).toBe('de');
});

it('saves the clock format', async () => {
  const phone = await openGuestScreen();

  await pressControl(/^Clock/);
  await pressControl(/^12-hour/, 'radio');

  expect((await saveForm(phone)).clockFormat).toBe('12h');
});

describe('apps', () => {
  it('hides one', async () => {
    const phone = await openGuestScreen({apps: [netflix]});

    await pressControl('Netflix', 'switch');

    expect((await saveForm(phone)).hiddenPackageNames).toEqual([
      netflix.packageName,
    ]);
  });

  it('shows one again and keeps an uninstalled one hidden', async () => {
    const phone = await openGuestScreen({
      apps: [netflix],
      hiddenPackageNames: ['com.example.uninstalled', netflix.packageName],
    });

    await pressControl('Netflix', 'switch');

    expect((await saveForm(phone)).hiddenPackageNames).toEqual([
      'com.example.uninstalled',
    ]);
  });

  it('names those that are not cleared', async () => {
    await openGuestScreen({
      apps: [
        netflix,
        {packageName: 'com.example.tuner', label: 'Live TV', isCleared: false},
      ],
    });

    expect(screen.getByText(/^Live TV is built into the TV/)).toBeOnTheScreen();
  });
});
