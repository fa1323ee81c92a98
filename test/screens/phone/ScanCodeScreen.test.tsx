import {focusManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {
  CODE_EXPIRED,
  createLinkingPhone,
  PREVIEW_ROUTE,
} from '../../support/createLinkingPhone';
import {
  advanceTime,
  enterText,
  pressControl,
  renderPhoneApp,
} from '../../support/renderPhoneApp';
import {LINK_CODE} from '../../support/setupFactories';

const LINK_URL = `https://afterstay.test/link/${LINK_CODE}`;

async function openScanner(
  permission = 'granted' as 'granted' | 'denied' | 'unavailable',
) {
  const phone = createLinkingPhone();
  phone.qrScanner.permission = permission;
  await renderPhoneApp(phone);
  await pressControl('Link TV');
  await advanceTime(100);
  return phone;
}

async function scanText(phone, text: string) {
  act(() => phone.qrScanner.scanText(text));
  await advanceTime(100);
}

async function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceTime(100);
}

describe('scanning', () => {
  it('opens the form for the TV', async () => {
    const phone = await openScanner();

    await scanText(phone, LINK_URL);

    expect(await screen.findByText('Code K7QM 4XTD')).toBeOnTheScreen();
  });

  it('rejects another QR code without a request', async () => {
    const phone = await openScanner();

    await scanText(phone, 'WIFI:S:Harbour;;');

    expect(screen.getByText(/isn’t an Afterstay link code/)).toBeOnTheScreen();
    expect(phone.server.getRequests(PREVIEW_ROUTE)).toEqual([]);
  });

  it('reports an expired code', async () => {
    const phone = await openScanner();
    phone.server.setFault(CODE_EXPIRED, PREVIEW_ROUTE);

    await scanText(phone, LINK_URL);

    expect(screen.getByText('Code expired, refresh on TV')).toBeOnTheScreen();
  });

  it('looks a code up once while it stays in view', async () => {
    const phone = await openScanner();
    phone.server.setFault(CODE_EXPIRED, PREVIEW_ROUTE);

    await scanText(phone, LINK_URL);
    await scanText(phone, LINK_URL);

    expect(phone.server.getRequests(PREVIEW_ROUTE)).toHaveLength(1);
  });

  it('retries a lookup that found no network', async () => {
    const phone = await openScanner();
    phone.server.setFault({type: 'unreachable'}, PREVIEW_ROUTE);
    await scanText(phone, LINK_URL);
    phone.server.setFault(null, PREVIEW_ROUTE);

    await pressControl('Try again');

    expect(await screen.findByText('Code K7QM 4XTD')).toBeOnTheScreen();
  });
});

describe('without the camera', () => {
  it('opens the system settings when access is denied', async () => {
    const phone = await openScanner('denied');

    await pressControl('Open Settings');

    expect(phone.openAppSettings).toHaveBeenCalled();
  });

  it('starts the camera after access is granted in the settings', async () => {
    const phone = await openScanner('denied');
    await pressControl('Open Settings');
    phone.qrScanner.permission = 'granted';

    await returnToForeground();

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  it('does not ask again when the permission prompt closes', async () => {
    const phone = await openScanner('denied');
    const requestPermission = jest.spyOn(phone.qrScanner, 'requestPermission');

    await returnToForeground();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('says that the phone has none', async () => {
    await openScanner('unavailable');

    expect(screen.getByText('No camera available')).toBeOnTheScreen();
  });
});

describe('typing', () => {
  it('accepts lower case and spaces', async () => {
    const {server} = await openScanner();

    await enterText('Code on the TV', 'k7qm 4xtd');
    await pressControl('Continue');

    expect(server.getRequests(PREVIEW_ROUTE)[0].body).toEqual({
      code: 'k7qm 4xtd',
    });
  });

  it('refuses an incomplete code', async () => {
    const {server} = await openScanner();

    await enterText('Code on the TV', 'K7QM');
    await pressControl('Continue');

    expect(screen.getByText(/^Enter the 8 letters/)).toBeOnTheScreen();
    expect(server.getRequests(PREVIEW_ROUTE)).toEqual([]);
  });

  it('keeps an unknown code for correction', async () => {
    const {server} = await openScanner();
    server.setFault(
      {type: 'refuse', statusCode: 404, code: 'linkCodeUnknown'},
      PREVIEW_ROUTE,
    );

    await enterText('Code on the TV', LINK_CODE);
    await pressControl('Continue');

    expect(screen.getByText(/^No TV has this code/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(LINK_CODE)).toBeOnTheScreen();
  });
});
