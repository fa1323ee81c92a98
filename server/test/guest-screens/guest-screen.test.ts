import {expect, it} from 'vitest';
import {Property} from '../../src/properties/property.entity';
import {openDeviceStream} from '../support/event-stream';
import {createProperty, signInHost} from '../support/factories';
import {insertDevice, insertStay} from '../support/row-factories';
import {useTestServer} from '../support/test-server';
import {createTv} from '../support/tv-client';

const WIFI = {ssid: 'Harbour;Guest', password: ' sea "breeze" '};

const server = useTestServer();

async function createGuestScreen() {
  const host = await signInHost(server);
  const property = await createProperty(server, host);
  const path = `/properties/${property.id}/guest-screen`;
  return {
    property,
    getScreen: async () =>
      (await server.request('GET', path, {token: host.token})).body,
    updateScreen: async (body: object) =>
      (await server.request('PATCH', path, {token: host.token, body})).body,
  };
}

it('passes the settings to the TV', async () => {
  const {property, updateScreen} = await createGuestScreen();
  await insertStay(server, property);
  const tv = await createTv(server, property);
  const stream = await openDeviceStream(server, tv);
  const settings = {
    language: 'de',
    clockFormat: '12h',
    wifi: WIFI,
    hostNote: 'Enjoy!',
    hiddenPackageNames: ['com.example.music'],
  };

  await updateScreen(settings);

  await stream.waitForEvent('scheduleChanged');
  expect((await tv.getSchedule()).property).toMatchObject(settings);
});

it.each([{language: 'fr'}, {}])(
  'keeps the settings that the update %j omits',
  async update => {
    const {updateScreen} = await createGuestScreen();
    await updateScreen({wifi: WIFI, hostNote: 'Enjoy!'});

    const screen = await updateScreen(update);

    expect(screen).toMatchObject({...update, wifi: WIFI, hostNote: 'Enjoy!'});
  },
);

it('stores the Wi-Fi password encrypted', async () => {
  const {updateScreen} = await createGuestScreen();

  await updateScreen({wifi: WIFI});

  const storedJson = JSON.stringify(
    await server.dataSource.manager.find(Property),
  );
  expect(storedJson).toContain(WIFI.ssid);
  expect(storedJson).not.toContain('breeze');
});

it.each([
  [
    {wifi: {ssid: 'Open', password: ''}},
    {wifi: {ssid: 'Open', password: null}},
  ],
  [{wifi: null}, {wifi: null}],
  [{hostNote: ' \n '}, {hostNote: null}],
  [{hostNote: 'One\r\nTwo '}, {hostNote: 'One\nTwo'}],
])('stores %j as %j', async (update, expectedSettings) => {
  const {updateScreen} = await createGuestScreen();
  await updateScreen({wifi: WIFI, hostNote: 'Enjoy!'});

  expect(await updateScreen(update)).toMatchObject(expectedSettings);
});

it.each([
  ['hostNote', {hostNote: 'a'.repeat(501)}],
  ['hostNote', {hostNote: '🌊'.repeat(251)}],
  ['language', {language: 'it'}],
  ['language', {language: null}],
  ['wifi.ssid', {wifi: {ssid: '', password: null}}],
  ['hiddenPackageNames', {hiddenPackageNames: 'com.example.music'}],
])('refuses an invalid %s', async (fieldName, update) => {
  const {getScreen, updateScreen} = await createGuestScreen();
  const screenBefore = await getScreen();

  const error = await updateScreen({clockFormat: '12h', ...update});

  expect(Object.keys(error.fields)).toEqual([fieldName]);
  expect(await getScreen()).toEqual(screenBefore);
});

it('lists each app of the TVs once, and as cleared only when every TV clears it', async () => {
  const {property, getScreen} = await createGuestScreen();
  const films = {
    packageName: 'com.example.films',
    label: 'Films',
    isCleared: true,
  };
  const music = {
    packageName: 'com.example.music',
    label: 'Music',
    isCleared: true,
  };
  await insertDevice(server, property, {apps: [music, films]});
  await insertDevice(server, property, {apps: [{...music, isCleared: false}]});

  expect((await getScreen()).apps).toEqual([
    films,
    {...music, isCleared: false},
  ]);
});
