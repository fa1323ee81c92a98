import {z} from 'zod';
import type {
  CreateOverrideData,
  RunResults,
  SetGuestModeData,
} from '../api/generated';
import {zClearError, zLanguage, zSchedule} from '../api/generated/zod.gen';

const STORED_STATE_VERSION = 1;

const triggerSchema = z.enum(['schedule', 'guest', 'host']);

const staySchema = z.object({
  id: z.string(),
  guestFirstName: z.string().nullable(),
  arrivalAtMs: z.number(),
  departureAtMs: z.number(),
  checkoutAtMs: z.number(),
  runId: z.string(),
  trigger: triggerSchema,
  isReported: z.boolean(),
});

const clearRequestSchema = z.object({
  id: z.string(),
  runId: z.string(),
  kind: z.enum(['fullPass', 'retry']),
  requestedAtMs: z.number(),
});

const activationSchema = z.object({
  id: z.string(),
  stayId: z.string().nullable(),
});

const scheduleSchema = zSchedule
  .pick({guestMode: true, roomLabel: true, property: true})
  .extend({
    serverTimeMs: z.number(),
    activation: activationSchema.nullable(),
    stays: z.array(staySchema),
    clearRequests: z.array(clearRequestSchema),
  });

const activeStaySchema = z.object({
  /** The stay as last listed, without the name. It applies while the schedule omits the stay. */
  lastKnown: staySchema,
  isBooked: z.boolean(),
  startedAtMs: z.number(),
  /** The stay that had ended when a viewer chose this one. Its extension does not end this one (rule 9). */
  precedingStayId: z.string().nullable(),
  hasGreeted: z.boolean(),
  /** The checkout that the 15-minute notice has announced. */
  announcedCheckoutAtMs: z.number().nullable(),
});

const localOverrideSchema = z.object({
  uploadId: z.string(),
  stayId: z.string(),
  source: z.enum(['guestNow', 'guestScheduled', 'guestResumed']),
  requestedAtMs: z.number(),
  checkoutAtMs: z.number(),
  /** The stay's times as the guest saw them. */
  previousCheckoutAtMs: z.number(),
  previousDepartureAtMs: z.number(),
});

const runReferenceSchema = z.object({
  runId: z.string(),
  stayId: z.string().nullable(),
  clearRequestId: z.string().nullable(),
  trigger: triggerSchema,
});

export const accountSchema = z.object({type: z.string(), name: z.string()});

const failedItemsSchema = z.object({
  apps: z.array(
    z.object({packageName: z.string(), label: z.string(), error: zClearError}),
  ),
  /** `unknown` when the accounts could not be listed. */
  accounts: z.union([z.array(accountSchema), z.literal('unknown')]),
  /** The runs that reported the failure, which a retry amends. */
  runs: z.array(runReferenceSchema),
  needsRetryBeforeStay: z.boolean(),
});

const deviceRecordSchema = z.object({
  activeStay: activeStaySchema.nullable(),
  /** A viewer's choice on Room Ready, until the stay starts. */
  requestedStay: activeStaySchema.nullable(),
  /** The booked stay that ended last. */
  lastStay: z.object({id: z.string(), checkoutAtMs: z.number()}).nullable(),
  isClearRequired: z.boolean(),
  appliedActivationId: z.string().nullable(),
  /** Runs of stays, and clear requests, for which a result is queued or was sent. */
  answeredIds: z.array(z.string()),
  failedItems: failedItemsSchema.nullable(),
  lastPass: z
    .object({finishedAtMs: z.number(), clearedAppCount: z.number()})
    .nullable(),
  localOverrides: z.array(localOverrideSchema),
  localGuestMode: z
    .object({
      uploadId: z.string(),
      guestMode: z.boolean(),
      activation: activationSchema,
    })
    .nullable(),
  guestLanguage: zLanguage.nullable(),
});

/** The server validates a body. A stricter check here would discard the whole record for one upload. */
function createBodySchema<Body>(): z.ZodType<Body> {
  return z.custom<Body>(body => typeof body === 'object' && body !== null);
}

const uploadSchema = z.discriminatedUnion('type', [
  z.object({
    id: z.string(),
    type: z.literal('override'),
    body: createBodySchema<CreateOverrideData['body']>(),
  }),
  z.object({
    id: z.string(),
    type: z.literal('results'),
    runId: z.string(),
    body: createBodySchema<RunResults>(),
  }),
  z.object({
    id: z.string(),
    type: z.literal('guestMode'),
    body: createBodySchema<SetGuestModeData['body']>(),
  }),
]);

const clockAnchorSchema = z.object({
  timeMs: z.number(),
  elapsedRealtimeMs: z.number(),
  bootCount: z.number(),
  isFromServer: z.boolean(),
});

/** One document, so that a power cut cannot separate the end of a pass from its upload. */
export const storedTvStateSchema = z.object({
  version: z.literal(STORED_STATE_VERSION),
  // The next sync restores a schedule, so an unreadable one must not discard the record.
  schedule: scheduleSchema.nullable().catch(null),
  record: deviceRecordSchema,
  uploads: z.array(uploadSchema),
  droppedUploadCount: z.number(),
  clockAnchor: clockAnchorSchema.nullable(),
});

export type StoredTvState = z.infer<typeof storedTvStateSchema>;
export type StoredSchedule = z.infer<typeof scheduleSchema>;
export type StoredStay = z.infer<typeof staySchema>;
export type StoredClearRequest = z.infer<typeof clearRequestSchema>;
export type StoredActivation = z.infer<typeof activationSchema>;
export type DeviceRecord = z.infer<typeof deviceRecordSchema>;
export type ActiveStay = z.infer<typeof activeStaySchema>;
export type LocalOverride = z.infer<typeof localOverrideSchema>;
export type RunReference = z.infer<typeof runReferenceSchema>;
export type FailedItems = z.infer<typeof failedItemsSchema>;
export type Upload = z.infer<typeof uploadSchema>;
export type ClockAnchor = z.infer<typeof clockAnchorSchema>;

/** Also replaces unreadable storage. Nothing is known about the sign-ins, so a clear is required. */
export const INITIAL_TV_STATE: StoredTvState = {
  version: STORED_STATE_VERSION,
  schedule: null,
  record: {
    activeStay: null,
    requestedStay: null,
    lastStay: null,
    isClearRequired: true,
    appliedActivationId: null,
    answeredIds: [],
    failedItems: null,
    lastPass: null,
    localOverrides: [],
    localGuestMode: null,
    guestLanguage: null,
  },
  uploads: [],
  droppedUploadCount: 0,
  clockAnchor: null,
};
