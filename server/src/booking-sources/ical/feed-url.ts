import {BookingSourceError} from '../booking-source.error';

const HTTP_PROTOCOL = /^https?:$/;

export function isAllowedHost(url: URL, allowedHosts: string[]): boolean {
  return allowedHosts.some(host =>
    [url.hostname, url.host].includes(host.toLowerCase()),
  );
}

/** Rewrites `webcal:` and `http:` links to HTTPS. Only an allowed host is read unencrypted. */
export function parseFeedUrl(
  text: string,
  allowedHosts: string[],
  baseUrl?: URL,
): URL {
  const httpText = text.trim().replace(/^webcal(s?):/i, 'http$1:');
  if (!URL.canParse(httpText, baseUrl?.href)) {
    throw new BookingSourceError('feedUrlInvalid');
  }
  const url = new URL(httpText, baseUrl);
  if (!HTTP_PROTOCOL.test(url.protocol)) {
    throw new BookingSourceError('feedUrlInvalid');
  }
  if (!isAllowedHost(url, allowedHosts)) {
    url.protocol = 'https:';
  }
  url.hash = '';
  return url;
}
