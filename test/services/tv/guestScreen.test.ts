import {TV_ROUTES} from '../../../dev/api/tvRoutes';
import {createFakeApp, FAKE_APPS} from '../../../dev/fakes/tv/fakeApps';
import {MINUTE_MS, SECOND_MS} from '../../../src/utils/timeUnits';
import {
  createProperty,
  createStay,
  moveDeparture,
} from './support/scheduleFactories';
import {
  advanceTime,
  HULU,
  NETFLIX,
  setUpFakeTime,
  startLinkedTv,
} from './support/TestTv';

setUpFakeTime();

const ana = createStay('Ana', -5, 2);
const WIFI = {ssid: 'Harbour Guest', password: 'seaview-2027'};
const PHOTO_ID = 'bbbbbbbb-0000-4000-8000-000000000001';

async function startTvWithProperty(
  changes: Parameters<typeof createProperty>[0],
) {
  const tv = await startLinkedTv([ana]);
  await tv.updateSchedule({property: createProperty(changes)});
  return tv;
}

describe("the guest's name", () => {
  it.each([
    ['  Zoë ', 'Zoë'],
    ['Maximiliana-Wilhelmina', 'Maximiliana-Wilhelmi'],
    ['𠮷'.repeat(21), '𠮷'.repeat(20)],
    [' ', null],
    [null, null],
  ])('shows %j as %j', async (name, expectedName) => {
    const tv = await startLinkedTv([createStay(name, -5, 2)]);

    expect(tv.view.stay?.guestFirstName).toBe(expectedName);
  });
});

describe('Wi-Fi and the note', () => {
  it('show during a booked stay', async () => {
    const tv = await startTvWithProperty({wifi: WIFI, hostNote: 'Enjoy'});

    expect(tv.view.stay).toMatchObject({wifi: WIFI, hostNote: 'Enjoy'});
  });

  it('show after an offline restart', async () => {
    const tv = await startTvWithProperty({wifi: WIFI, hostNote: 'Enjoy'});
    await tv.setOnline(false);

    await tv.restart();

    expect(tv.view.stay).toMatchObject({wifi: WIFI, hostNote: 'Enjoy'});
  });

  it('leave no password in unencrypted storage', async () => {
    const tv = await startTvWithProperty({wifi: WIFI});

    expect([...tv.storage.items.values()].join()).not.toContain(WIFI.password);
  });

  it('do not show during an unbooked stay', async () => {
    const tv = await startTvWithProperty({wifi: WIFI, hostNote: 'Enjoy'});
    await tv.advanceToHour(3);

    await tv.runCommand(runtime => runtime.startWatching('justWatching'));

    expect(tv.view.stay).toMatchObject({wifi: null, hostNote: null});
  });
});

describe('the language', () => {
  it("is the guest's choice, after a restart too", async () => {
    const tv = await startTvWithProperty({language: 'fr'});

    await tv.runCommand(runtime => runtime.setGuestLanguage('de'));
    await tv.restart();

    expect(tv.view.language).toBe('de');
  });

  it("returns to the property's at checkout", async () => {
    const tv = await startTvWithProperty({language: 'fr'});
    await tv.runCommand(runtime => runtime.setGuestLanguage('de'));

    await tv.advanceToHour(2);

    expect(tv.view.language).toBe('fr');
  });
});

describe('the photo', () => {
  it('shows after an offline restart', async () => {
    const tv = await startTvWithProperty({photoId: PHOTO_ID});
    await tv.setOnline(false);

    await tv.restart();

    expect(tv.view.photoUri).toBe(`file:///${PHOTO_ID}.jpg`);
  });

  it('is downloaded again after a failure', async () => {
    const tv = await startLinkedTv([ana]);
    tv.network.isConnected = false;
    await tv.updateSchedule({property: createProperty({photoId: PHOTO_ID})});
    const uriAfterFailure = tv.view.photoUri;

    tv.network.isConnected = true;
    await advanceTime(15 * SECOND_MS);

    expect(uriAfterFailure).toBeNull();
    expect(tv.view.photoUri).toBe(`file:///${PHOTO_ID}.jpg`);
  });

  it('leaves the screen and the cache when the host removes it', async () => {
    const tv = await startTvWithProperty({photoId: PHOTO_ID});

    await tv.updateSchedule({property: createProperty()});

    expect(tv.view.photoUri).toBeNull();
    expect([...tv.storage.items.values()].join()).not.toContain(PHOTO_ID);
  });
});

describe('the app grid', () => {
  it('omits a hidden app', async () => {
    const tv = await startTvWithProperty({hiddenPackageNames: [NETFLIX]});

    expect(tv.view.apps.map(app => app.packageName)).not.toContain(NETFLIX);
  });

  it('does not exempt a hidden app from the pass', async () => {
    const tv = await startTvWithProperty({hiddenPackageNames: [NETFLIX]});

    await tv.advanceToHour(2);

    expect(tv.signIns).toEqual([]);
  });

  it('reports a new app, and whether a pass clears it', async () => {
    const tv = await startLinkedTv([ana]);
    const gallery = createFakeApp('com.vendor.gallery', 'Gallery', true);

    tv.device.store.setState({packages: [FAKE_APPS[0], gallery]});
    tv.system.emitEvent('packagesChanged');
    await advanceTime();

    expect(tv.server.getRequests(TV_ROUTES.reportApps).at(-1)?.body).toEqual({
      apps: [
        {packageName: NETFLIX, label: 'Netflix', isCleared: true},
        {packageName: 'com.vendor.gallery', label: 'Gallery', isCleared: false},
      ],
    });
  });

  it('rejects the launch of an app that cannot be opened', async () => {
    const tv = await startLinkedTv([ana]);
    tv.launcher.store.setState({brokenPackageNames: [HULU]});

    await expect(tv.runtime.launchApp(HULU)).rejects.toThrow(HULU);
  });

  it('keeps its identity when the stay changes', async () => {
    const tv = await startLinkedTv([ana]);
    const {apps} = tv.view;

    await tv.updateSchedule({stays: [moveDeparture(ana, 26)]});

    expect(tv.view.apps).toBe(apps);
  });

  it('is not notified of polls and ticks that change nothing', async () => {
    const tv = await startLinkedTv([ana]);
    const {view} = tv;

    await advanceTime(5 * MINUTE_MS);

    expect(tv.view).toBe(view);
  });
});
