import {act, screen} from '@testing-library/react-native';
import type {Alert} from '../../../src/api/generated';
import {
  checkForAlerts,
  MAX_ALERT_AGE_MS,
} from '../../../src/services/phone/AlertService';
import {createPhone} from '../../support/createPhone';
import {
  buildAlert,
  buildPage,
  buildRun,
  CONNECTION_ID,
  NOW,
  PROPERTY_ID,
  RUN_ID,
} from '../../support/hostFactories';
import {advanceTime, renderPhoneApp} from '../../support/renderPhoneApp';

function createPhoneWithAlerts(alerts: Alert[], options = {}) {
  const phone = createPhone(options);
  phone.server.setRoute('GET /alerts', () => buildPage(alerts));
  phone.server.setRoute('GET /runs/:id', () => buildRun());
  return phone;
}

describe('the background check', () => {
  it.each<[Partial<Alert>, string, string]>([
    [
      {type: 'partialCheckout'},
      'Sign-out incomplete at Harbour House (Loft)',
      `runs/${RUN_ID}`,
    ],
    [
      {type: 'deviceSilent', roomLabels: []},
      'No report from Harbour House',
      `runs/${RUN_ID}`,
    ],
    [
      {type: 'setupIncomplete', runId: null},
      'Setup incomplete at Harbour House (Loft)',
      `properties/${PROPERTY_ID}`,
    ],
    [
      {
        type: 'connectionFailing',
        runId: null,
        propertyId: null,
        propertyName: null,
        roomLabels: [],
        connectionId: CONNECTION_ID,
        connectionName: 'Hostaway',
      },
      'Hostaway isn’t syncing',
      `connections/${CONNECTION_ID}`,
    ],
  ])('builds the title and URL of alert %#', async (overrides, title, path) => {
    const phone = createPhoneWithAlerts([buildAlert(overrides)]);

    await checkForAlerts(phone.dependencies);

    expect(phone.notifier.notifications).toMatchObject([
      {title, url: `afterstay://${path}`},
    ]);
  });

  it('uses the language that the host chose', async () => {
    const phone = createPhoneWithAlerts([buildAlert()]);
    phone.storage.items.set(
      'language',
      JSON.stringify({version: 1, value: 'de'}),
    );

    await checkForAlerts(phone.dependencies);

    expect(phone.notifier.notifications[0].title).toMatch(
      /^Abmeldung unvollständig/,
    );
  });

  it('shows an alert once across concurrent checks', async () => {
    const phone = createPhoneWithAlerts([buildAlert()]);

    await Promise.all([
      checkForAlerts(phone.dependencies),
      checkForAlerts(phone.dependencies),
    ]);

    expect(phone.notifier.notifications).toHaveLength(1);
  });

  it('skips an old alert', async () => {
    const createdAt = new Date(
      Date.parse(NOW) - MAX_ALERT_AGE_MS,
    ).toISOString();
    const phone = createPhoneWithAlerts([buildAlert({createdAt})]);

    await checkForAlerts(phone.dependencies);

    expect(phone.notifier.notifications).toEqual([]);
  });

  it('shows an alert at the next check when showing it failed', async () => {
    const phone = createPhoneWithAlerts([buildAlert()]);
    jest
      .spyOn(phone.notifier, 'showNotification')
      .mockRejectedValueOnce(new Error('Channel missing'));
    await checkForAlerts(phone.dependencies);

    await checkForAlerts(phone.dependencies);

    expect(phone.notifier.notifications).toHaveLength(1);
  });

  it('sends no request while signed out', async () => {
    const phone = createPhoneWithAlerts([buildAlert()], {isSignedIn: false});

    await checkForAlerts(phone.dependencies);

    expect(phone.server.requests).toEqual([]);
  });
});

describe('the open app', () => {
  it('shows an alert that the event stream announces', async () => {
    const alerts: Alert[] = [];
    const phone = await renderPhoneApp(createPhoneWithAlerts(alerts));

    alerts.push(buildAlert());
    phone.server.sendEvent('alertRaised');
    await advanceTime(100);

    expect(phone.notifier.notifications).toHaveLength(1);
  });

  it('does not repeat an alert of the background check', async () => {
    const phone = createPhoneWithAlerts([buildAlert()]);
    await checkForAlerts(phone.dependencies);

    await renderPhoneApp(phone);

    expect(phone.notifier.notifications).toHaveLength(1);
  });

  it('opens the run when its notification is pressed', async () => {
    const {notifier} = await renderPhoneApp(
      createPhoneWithAlerts([buildAlert()]),
    );

    await act(async () =>
      notifier.pressNotification(notifier.notifications[0]),
    );

    expect(
      await screen.findByText('Everything is signed out'),
    ).toBeOnTheScreen();
  });

  it('opens the run when its notification starts the app', async () => {
    const phone = createPhoneWithAlerts([]);
    phone.notifier.initialUrl = `afterstay://runs/${RUN_ID}`;

    await renderPhoneApp(phone);

    expect(
      await screen.findByText('Everything is signed out'),
    ).toBeOnTheScreen();
  });
});
