import type {LinkPreviewRequest} from '../../api/generated';

/** A key starts with the event stream topic that invalidates it, if there is one. */
export const queryKeys = {
  account: ['account'],
  cameraPermission: ['cameraPermission'],
  notificationPermission: ['notificationPermission'],
  timeZones: ['timeZones'],
  linkPreview: (request: LinkPreviewRequest) => ['linkPreview', request],
  providers: (language: string) => ['providers', language],

  properties: ['properties'],
  propertyLists: ['properties', 'list'],
  propertyOverview: ['properties', 'list', 'overview'],
  propertyList: (filter: {search?: string; connectionId?: string}) => [
    'properties',
    'list',
    filter,
  ],
  property: (propertyId: string) => ['properties', 'detail', propertyId],
  guestScreen: (propertyId: string) => [
    'properties',
    'detail',
    propertyId,
    'guestScreen',
  ],

  connections: ['connections'],
  connectionList: ['connections', 'list'],
  allConnections: ['connections', 'list', 'all'],
  connection: (connectionId: string) => ['connections', 'detail', connectionId],

  runs: ['runs'],
  runList: ['runs', 'list'],
  run: (runId: string) => ['runs', 'detail', runId],
} as const;

/** Together they match every query that a change on the server can invalidate. */
export const TOPIC_QUERY_KEYS = [
  queryKeys.properties,
  queryKeys.connections,
  queryKeys.runs,
];
