import {BookingSourceError} from '../../src/booking-sources/booking-source.error';
import type {
  BookingSource,
  Credential,
  Localized,
  ProviderDescription,
  ReadContext,
  SkippedRecord,
  SourceProperty,
  SourceStay,
} from '../../src/booking-sources/booking-source.types';

export const FAKE_POLL_INTERVAL_MS = 5000;

export function createSourceProperty(
  overrides: Partial<SourceProperty> = {},
): SourceProperty {
  return {
    externalId: 'loft',
    name: 'Loft',
    groupName: null,
    timeZone: 'UTC',
    defaultCheckInTime: '15:00',
    defaultCheckoutTime: '11:00',
    ...overrides,
  };
}

/** `arrivalDate` and `departureDate` are property-local, without times. */
export function createSourceStay(
  arrivalDate: string,
  departureDate: string,
  overrides: Partial<SourceStay> = {},
): SourceStay {
  return {
    externalId: 'a',
    propertyExternalId: 'loft',
    guestFirstName: 'Ana',
    arrival: {date: arrivalDate, time: null},
    departure: {date: departureDate, time: null},
    status: 'confirmed',
    checkedInAt: null,
    ...overrides,
  };
}

/** The data behind one API key. */
export class FakeAccount {
  properties = [createSourceProperty()];
  stays: SourceStay[] = [];
  skippedRecords: SkippedRecord[] = [];
  /** Thrown by every read while it is set. */
  error: Error | null = null;
  readCount = 0;
  /** Awaited after a read has taken its snapshot, like a slow reply. */
  beforeReply: () => Promise<void> = async () => {};

  /** Holds the reply to the next read until the returned function is called. */
  holdNextReply() {
    let releaseReply = () => {};
    const released = new Promise<void>(resolve => (releaseReply = resolve));
    this.beforeReply = () => {
      this.beforeReply = async () => {};
      return released;
    };
    return releaseReply;
  }
}

function localizeText(text: string): Localized<string> {
  return {en: text, es: `${text} (es)`, fr: `${text} (fr)`, de: `${text} (de)`};
}

/** An in-memory channel manager. */
export class FakeBookingSource implements BookingSource {
  readonly description: ProviderDescription = {
    id: 'fake',
    kind: 'channelManager',
    name: localizeText('Fake'),
    credentialHelp: localizeText('Copy the key'),
    fields: [
      {
        name: 'apiKey',
        type: 'secret',
        label: localizeText('API key'),
        hint: localizeText('In Settings'),
      },
    ],
    requiresProperty: false,
    webhookHelp: localizeText('Paste the address'),
  };

  readonly accounts = new Map<string, FakeAccount>();

  addAccount(apiKey: string, account = new FakeAccount()) {
    this.accounts.set(apiKey, account);
    return account;
  }

  parseCredential({apiKey = ''}: Credential) {
    return {apiKey: apiKey.trim()};
  }

  getAccountId({apiKey}: Credential) {
    return apiKey;
  }

  async readSnapshot({credential}: ReadContext) {
    const account = this.accounts.get(credential.apiKey);
    if (account === undefined) {
      throw new BookingSourceError('credentialRefused');
    }
    account.readCount += 1;
    const {properties, stays, skippedRecords} = account;
    const snapshot = structuredClone({
      properties,
      stays,
      skippedRecords,
      pollIntervalMs: FAKE_POLL_INTERVAL_MS,
    });
    await account.beforeReply();
    if (account.error !== null) {
      throw account.error;
    }
    return snapshot;
  }
}
