import type {
  Connection,
  GuestScreen,
  LinkPreview,
  Provider,
} from '../../src/api/generated';
import {CONNECTION_ID, NOW} from './hostFactories';

export const LINK_CODE = 'K7QM4XTD';

export const HOSTAWAY: Provider = {
  id: 'hostaway',
  kind: 'channelManager',
  name: 'Hostaway',
  credentialHelp: 'Create a key in the dashboard.',
  fields: [
    {name: 'accountId', label: 'Account ID', hint: 'A number', type: 'text'},
    {name: 'clientSecret', label: 'API key', hint: '', type: 'secret'},
  ],
  requiresProperty: false,
  webhookHelp: 'Paste this address under Integrations.',
};

export const ICAL: Provider = {
  id: 'ical',
  kind: 'calendarFeed',
  name: 'Airbnb, Vrbo or iCal',
  credentialHelp: 'Export the calendar.',
  fields: [{name: 'feedUrl', label: 'Calendar link', hint: '', type: 'url'}],
  requiresProperty: true,
  webhookHelp: null,
};

export const TIME_ZONES = [
  'America/New_York',
  'America/Sao_Paulo',
  'Europe/Lisbon',
];

export function buildConnection(
  overrides: Partial<Connection> = {},
): Connection {
  return {
    id: CONNECTION_ID,
    kind: 'channelManager',
    provider: 'hostaway',
    providerName: 'Hostaway',
    name: 'Hostaway',
    status: 'ok',
    failure: null,
    lastSyncAt: NOW,
    propertyCount: 3,
    deviceCount: 5,
    skippedRecordCount: 0,
    webhookUrl: 'https://api.afterstay.test/webhooks/token',
    ...overrides,
  };
}

export function buildLinkPreview(
  overrides: Partial<LinkPreview> = {},
): LinkPreview {
  return {
    code: LINK_CODE,
    model: 'Google TV Streamer',
    missingRights: [],
    linkedPropertyName: null,
    clearing: null,
    ...overrides,
  };
}

export function buildGuestScreen(
  overrides: Partial<GuestScreen> = {},
): GuestScreen {
  return {
    language: 'en',
    clockFormat: '24h',
    wifi: null,
    hostNote: null,
    hiddenPackageNames: [],
    apps: [],
    photo: null,
    ...overrides,
  };
}
