import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import type {
  SourceProperty,
  SourceSnapshot,
} from '../booking-sources/booking-source.types';
import type {SyncedProperty} from './synced-properties';

const FALLBACK_CHECK_IN_TIME = '15:00';
const FALLBACK_CHECKOUT_TIME = '11:00';

interface PropertyPlan {
  /** Every property of the connection, as it is after the sync. */
  properties: SyncedProperty[];
  changedProperties: SyncedProperty[];
}

export function planPropertyChanges(
  storedProperties: SyncedProperty[],
  snapshot: SourceSnapshot,
  isFeed: boolean,
): PropertyPlan {
  const storedByExternalId = new Map(
    storedProperties.map(property => [property.externalId, property]),
  );
  const listedIds = new Set(
    snapshot.properties.map(property => property.externalId),
  );
  // A malformed record could be the property that seems to have disappeared.
  const isListComplete = !snapshot.skippedRecords.some(
    record => record.recordType === 'property',
  );

  const properties = [
    ...snapshot.properties.map(source =>
      mergeProperty(source, storedByExternalId.get(source.externalId), isFeed),
    ),
    ...storedProperties
      .filter(stored => !listedIds.has(stored.externalId))
      .map(stored =>
        isListComplete ? {...stored, isMissingFromSource: true} : stored,
      ),
  ];
  return {
    properties,
    changedProperties: properties.filter(
      property =>
        !isDeepStrictEqual(
          property,
          storedByExternalId.get(property.externalId),
        ),
    ),
  };
}

function mergeProperty(
  source: SourceProperty,
  stored: SyncedProperty | undefined,
  isFeed: boolean,
): SyncedProperty {
  const hostSettings = stored?.hasHostSettings ? stored : undefined;
  return {
    id: stored?.id ?? randomUUID(),
    externalId: source.externalId,
    name: isFeed && stored ? stored.name : source.name,
    groupName: source.groupName,
    timeZone:
      hostSettings?.timeZone ?? source.timeZone ?? stored?.timeZone ?? null,
    defaultCheckInTime:
      hostSettings?.defaultCheckInTime ??
      source.defaultCheckInTime ??
      stored?.defaultCheckInTime ??
      FALLBACK_CHECK_IN_TIME,
    defaultCheckoutTime:
      hostSettings?.defaultCheckoutTime ??
      source.defaultCheckoutTime ??
      stored?.defaultCheckoutTime ??
      FALLBACK_CHECKOUT_TIME,
    hasHostSettings: hostSettings !== undefined,
    isMissingFromSource: false,
    importVersion: stored?.importVersion ?? 0,
  };
}
