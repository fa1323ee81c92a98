import {DevServerClient} from '../../DevServerClient';
import {pageSettings} from '../browser/pageSettings';
import type {PhoneControls} from '../phone/PhoneControls';
import type {TvControls} from '../tv/TvControls';

export const TV_LABELS = ['Living room', 'Bedroom'];
export const PHONE_LABEL = 'Phone';

export const devServer = new DevServerClient(pageSettings.serverUrl);

// The server seeds a new database at each start, so each seed gets its own device storage.
const {demoPropertyId} = await devServer.getState();

export function getDeviceName(label: string): string {
  return `${demoPropertyId}-${label}`;
}

export function getDeviceUrl(page: 'tv' | 'phone', label: string): string {
  return `./${page}.html?${new URLSearchParams({device: getDeviceName(label), server: pageSettings.serverUrl})}`;
}

function findFrameWindow(label: string): Window | null | undefined {
  return document.querySelector<HTMLIFrameElement>(`iframe[title="${label}"]`)
    ?.contentWindow;
}

/** Undefined while the TV's page loads. */
export function findTvControls(label: string): TvControls | undefined {
  return findFrameWindow(label)?.tvControls;
}

export function findPhoneControls(): PhoneControls | undefined {
  return findFrameWindow(PHONE_LABEL)?.phoneControls;
}
