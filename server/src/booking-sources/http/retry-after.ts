import type {AxiosResponse} from 'axios';
import {DAY_MS} from '../../common/time-units';

const MAX_DELAY_MS = DAY_MS;

type HeaderParser = (value: string) => number;

const parseSeconds: HeaderParser = value => Number(value) * 1000;
const parseUnixTime: HeaderParser = value => parseSeconds(value) - Date.now();
const parseSecondsOrDate: HeaderParser = value =>
  /^[\d.]+$/.test(value) ? parseSeconds(value) : Date.parse(value) - Date.now();

const DELAY_HEADERS: [name: string, parse: HeaderParser][] = [
  ['retry-after', parseSecondsOrDate],
  ['x-ratelimit-retry-after', parseUnixTime], // Hostaway
  ['x-fivemincreditlimit-resetsin', parseSeconds], // Beds24's API definition
  ['x-five-min-limit-resets-in', parseSeconds], // Beds24's wiki
];

/** The delay that a response asks for, in any of the forms that providers use. */
export function getRetryAfterMs(
  response: AxiosResponse | undefined,
): number | undefined {
  // The vendor headers also accompany responses that are not throttled.
  const headers =
    response?.status === 429 ? DELAY_HEADERS : DELAY_HEADERS.slice(0, 1);
  const delayMs = headers
    .map(([name, parse]) => parse(String(response?.headers[name])))
    .find(Number.isFinite);
  return delayMs === undefined
    ? undefined
    : Math.min(Math.max(delayMs, 0), MAX_DELAY_MS);
}
