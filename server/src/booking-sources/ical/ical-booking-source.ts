import type {AxiosInstance} from 'axios';
import type {
  BookingSource,
  Credential,
  ReadContext,
  SourceSnapshot,
} from '../booking-source.types';
import {
  createFeedClient,
  downloadFeed,
  type FeedOptions,
} from './download-feed';
import {FEED_PROPERTY_ID, getFeedStays} from './feed-stays';
import {parseFeedUrl} from './feed-url';
import {icalDescription} from './ical.description';
import {parseFeed} from './parse-feed';

const POLL_INTERVAL_MS = 2 * 60_000;

export class IcalBookingSource implements BookingSource {
  readonly description = icalDescription;

  private readonly client: AxiosInstance;

  constructor(private readonly options: FeedOptions) {
    this.client = createFeedClient(options.timeoutMs);
  }

  parseCredential(input: Credential): Credential {
    return {
      feedUrl: parseFeedUrl(input.feedUrl ?? '', this.options.allowedHosts)
        .href,
    };
  }

  getAccountId(credential: Credential): string {
    return credential.feedUrl ?? '';
  }

  async readSnapshot(context: ReadContext): Promise<SourceSnapshot> {
    const text = await downloadFeed(
      this.client,
      context.credential.feedUrl ?? '',
      this.options.allowedHosts,
    );
    const property = {
      externalId: FEED_PROPERTY_ID,
      name: icalDescription.name.en,
      groupName: null,
      timeZone: null,
      defaultCheckInTime: null,
      defaultCheckoutTime: null,
    };
    return {
      ...getFeedStays(parseFeed(text), context),
      properties: [property],
      pollIntervalMs: POLL_INTERVAL_MS,
    };
  }
}
