import axios from 'axios';
import {createApiClient} from '../../../src/api/ApiClient';
import {linkDevice} from '../../../src/api/generated';
import {BrowserStorage} from '../browser/BrowserStorage';
import {pageSettings} from '../browser/pageSettings';
import type {TvControls} from '../tv/TvControls';
import {devServer, getDeviceName, PHONE_LABEL} from './devices';

export const DEMO_ADMIN_PIN = '1234';

/** Stores a session of the seeded host in the phone's keychain, unless it has one. */
export async function signInPhone(): Promise<void> {
  const keychain = new BrowserStorage(
    `${getDeviceName(PHONE_LABEL)}/keychain/`,
  );
  if ((await keychain.getItem('sessionToken')) === null) {
    await keychain.setItem(
      'sessionToken',
      await devServer.createSessionToken(),
    );
  }
}

function getLinkedKey(label: string): string {
  return `${getDeviceName(label)}/isDemoLinked`;
}

export function isTvLinked(label: string): boolean {
  return localStorage.getItem(getLinkedKey(label)) !== null;
}

/** Links the TV to the seeded property through the real API, once for each seed. */
export async function linkTvOnce(label: string, tv: TvControls): Promise<void> {
  if (isTvLinked(label)) {
    return;
  }
  const [sessionToken, {demoPropertyId}, {code}] = await Promise.all([
    devServer.createSessionToken(),
    devServer.getState(),
    tv.createLinkCode(),
  ]);
  const client = createApiClient({
    serverUrl: pageSettings.serverUrl,
    httpAdapter: axios.getAdapter('xhr'),
    getToken: () => sessionToken,
    onUnauthorized: () => {},
  });
  await linkDevice({
    client,
    body: {
      code,
      propertyId: demoPropertyId,
      roomLabel: label,
      adminPin: DEMO_ADMIN_PIN,
    },
  });
  tv.signInGuest();
  localStorage.setItem(getLinkedKey(label), 'true');
}
