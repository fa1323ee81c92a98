import axios, {type AxiosInstance, type AxiosResponse} from 'axios';
import {useAgent} from 'request-filtering-agent';
import {BookingSourceError} from '../booking-source.error';
import {
  createHttpClient,
  isRefusal,
  sanitizeHttpError,
} from '../http/http-client';
import {isAllowedHost, parseFeedUrl} from './feed-url';

const MAX_FEED_BYTES = 5 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 5;

export interface FeedOptions {
  /** Hosts that are exempt from the HTTPS and private-address checks. */
  allowedHosts: string[];
  timeoutMs: number;
}

export function createFeedClient(timeoutMs: number): AxiosInstance {
  return createHttpClient({timeoutMs, maxResponseBytes: MAX_FEED_BYTES});
}

export async function downloadFeed(
  client: AxiosInstance,
  feedUrl: string,
  allowedHosts: string[],
): Promise<string> {
  let url = parseFeedUrl(feedUrl, allowedHosts);
  // Redirects are followed here so that an allowed host cannot pass on its exemption.
  for (
    let redirectCount = 0;
    redirectCount <= MAX_REDIRECT_COUNT;
    redirectCount++
  ) {
    const response = await requestFeed(client, url, allowedHosts);
    const location: unknown = response.headers.location;
    if (
      response.status < 300 ||
      response.status >= 400 ||
      typeof location !== 'string'
    ) {
      return getFeedText(response);
    }
    url = parseFeedUrl(location, allowedHosts, url);
  }
  throw new BookingSourceError('feedNotFound');
}

async function requestFeed(
  client: AxiosInstance,
  url: URL,
  allowedHosts: string[],
): Promise<AxiosResponse<string>> {
  const httpsAgent: unknown = isAllowedHost(url, allowedHosts)
    ? undefined
    : useAgent(url.href);
  try {
    return await client.get<string>(url.href, {
      httpsAgent,
      headers: {Accept: 'text/calendar, */*'},
    });
  } catch (error) {
    // Neither the agent nor axios gives these two errors a code of their own.
    const message = axios.isAxiosError(error) ? error.message : '';
    if (message.includes('is not allowed')) {
      throw new BookingSourceError('feedAddressBlocked');
    }
    if (message.includes('maxContentLength')) {
      throw new BookingSourceError('feedTooLarge');
    }
    throw sanitizeHttpError(error);
  }
}

function getFeedText(response: AxiosResponse<string>): string {
  const httpStatus = response.status;
  if (httpStatus !== 200) {
    const failure = isRefusal(response) ? 'credentialRefused' : 'feedNotFound';
    throw new BookingSourceError(failure, {httpStatus});
  }
  return response.data;
}
