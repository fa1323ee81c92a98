import deHost from '../../src/i18n/locales/de/host.json';
import deSetup from '../../src/i18n/locales/de/setup.json';
import enHost from '../../src/i18n/locales/en/host.json';
import enSetup from '../../src/i18n/locales/en/setup.json';
import esHost from '../../src/i18n/locales/es/host.json';
import esSetup from '../../src/i18n/locales/es/setup.json';
import frHost from '../../src/i18n/locales/fr/host.json';
import frSetup from '../../src/i18n/locales/fr/setup.json';
import {expect} from '../support/fixtures';
import type {PhonePage} from '../support/PhonePage';
import {capturePhone} from './capturePhone';

export const LONG_NAME =
  'Sonnige Dachgeschosswohnung mit Meerblick und großer Terrasse im Zentrum';

export const LOCALES = [
  {locale: 'en', texts: enSetup, hostTexts: enHost},
  {locale: 'de', texts: deSetup, hostTexts: deHost},
  {locale: 'es', texts: esSetup, hostTexts: esHost},
  {locale: 'fr', texts: frSetup, hostTexts: frHost},
];

/** Returns a function that waits for `text`, scrolls to it and captures the screen. */
export function createStateCapture(locale: string, namePrefix = '') {
  return async (phone: PhonePage, name: string, text: string | RegExp) => {
    await expect(phone.getText(text)).toBeVisible();
    await phone.getText(text).scrollIntoViewIfNeeded();
    await capturePhone(phone, `${namePrefix}${name}-${locale}`);
  };
}

export function matchPrefix(text: string) {
  return new RegExp(`^${text.replace(/[().?]/g, '\\$&')}`);
}

/** Answers the requests for `pathname` in place of the server. A `json` of null never answers. */
export async function setReply(
  {page}: PhonePage,
  pathname: string,
  json: object | null,
  status = 200,
) {
  await page.route(
    url => url.pathname === pathname,
    route => json && route.fulfill({json, status}),
  );
}

export function setRefusal(
  phone: PhonePage,
  pathname: string,
  statusCode: number,
  code: string,
) {
  return setReply(
    phone,
    pathname,
    {statusCode, code, message: code},
    statusCode,
  );
}

/** Starts the app again with an empty cache, on the screen that `path` links to. */
export async function restartApp({page}: PhonePage, path: string) {
  const url = new URL(page.url());
  url.searchParams.set('link', `afterstay://${path}`);
  await page.goto(url.href);
}
