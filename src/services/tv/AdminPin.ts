import {pbkdf2} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';
import {Mutex} from 'async-mutex';
import {z} from 'zod';
import {StoredValue} from '../../stores/StoredValue';
import {DAY_MS, MINUTE_MS} from '../../utils/timeUnits';
import type {TvContext} from './TvContext';
import type {PinResult} from './TvRuntime';

const MAX_ATTEMPT_COUNT = 5;
const FIRST_LOCK_DURATION_MS = MINUTE_MS;
const MAX_LOCK_DURATION_MS = DAY_MS;

const pinRecordSchema = z.object({
  version: z.literal(1),
  saltHex: z.string(),
  iterationCount: z.number(),
  hashHex: z.string(),
  /** Wrong entries since the last correct one. */
  failureCount: z.number(),
  lockedUntilMs: z.number().nullable(),
});

type PinRecord = z.infer<typeof pinRecordSchema>;
type PinHash = Pick<PinRecord, 'saltHex' | 'iterationCount' | 'hashHex'>;

/** Rule 21: checks the PIN offline, against the hash in secure storage. */
export class AdminPin {
  private readonly storedRecord: StoredValue<PinRecord>;
  private readonly mutex = new Mutex();
  private storedHashHex: string | null = null;

  constructor(private readonly context: TvContext) {
    this.storedRecord = new StoredValue(
      context.secureStorage,
      context.crashReporter,
      'adminPin',
      pinRecordSchema,
    );
  }

  /** Never rejects, like `saveHash`: a failing keystore must not stop a checkout. */
  loadPin(): Promise<void> {
    return this.runReportingErrors(async () => {
      this.publishRecord(await this.storedRecord.readValue());
    });
  }

  /** A new PIN from the host also ends a lockout. */
  async saveHash({saltHex, iterationCount, hashHex}: PinHash): Promise<void> {
    if (hashHex === this.storedHashHex) {
      return;
    }
    await this.runReportingErrors(async () => {
      const record = await this.storedRecord.readValue();
      if (record?.hashHex === hashHex) {
        this.publishRecord(record);
        return;
      }
      const hash = {saltHex, iterationCount, hashHex};
      await this.saveRecord({
        version: 1,
        ...hash,
        failureCount: 0,
        lockedUntilMs: null,
      });
    });
  }

  /** Rejects when secure storage fails or holds no PIN. */
  verifyPin(pin: string): Promise<PinResult> {
    return this.mutex.runExclusive(async () => {
      const record = await this.storedRecord.readValue();
      if (record === null) {
        throw new Error('No admin PIN is stored');
      }
      const lockedUntilMs = this.getLockEndMs(record);
      if (lockedUntilMs !== null) {
        return {status: 'locked', lockedUntilMs};
      }
      if (hashPin(pin, record) !== record.hashHex) {
        return this.recordFailure(record);
      }
      await this.saveRecord({...record, failureCount: 0, lockedUntilMs: null});
      return {status: 'accepted'};
    });
  }

  private async recordFailure(record: PinRecord): Promise<PinResult> {
    const failureCount = record.failureCount + 1;
    const usedAttemptCount = failureCount % MAX_ATTEMPT_COUNT;
    if (usedAttemptCount > 0) {
      await this.saveRecord({...record, failureCount, lockedUntilMs: null});
      const remainingAttemptCount = MAX_ATTEMPT_COUNT - usedAttemptCount;
      return {status: 'rejected', remainingAttemptCount};
    }
    const durationMs = Math.min(
      FIRST_LOCK_DURATION_MS * 2 ** (failureCount / MAX_ATTEMPT_COUNT - 1),
      MAX_LOCK_DURATION_MS,
    );
    const lockedUntilMs =
      this.context.stateStore.readClock().nowMs + durationMs;
    await this.saveRecord({...record, failureCount, lockedUntilMs});
    return {status: 'locked', lockedUntilMs};
  }

  /** A lock that ends later than any lock can was set by a wrong clock, and is void. */
  private getLockEndMs({lockedUntilMs}: PinRecord): number | null {
    const {nowMs} = this.context.stateStore.readClock();
    const remainingMs = (lockedUntilMs ?? nowMs) - nowMs;
    return remainingMs > 0 && remainingMs <= 2 * MAX_LOCK_DURATION_MS
      ? lockedUntilMs
      : null;
  }

  private async saveRecord(record: PinRecord): Promise<void> {
    await this.storedRecord.writeValue(record);
    this.publishRecord(record);
  }

  private publishRecord(record: PinRecord | null): void {
    this.storedHashHex = record?.hashHex ?? null;
    this.context.statusStore.setState({
      hasPin: record !== null,
      pinLockedUntilMs: record && this.getLockEndMs(record),
    });
  }

  private async runReportingErrors(task: () => Promise<void>): Promise<void> {
    try {
      await this.mutex.runExclusive(task);
    } catch (error) {
      this.context.crashReporter.reportError(error, 'adminPin.storage');
    }
  }
}

function hashPin(pin: string, {saltHex, iterationCount}: PinHash): string {
  return bytesToHex(
    pbkdf2(sha256, pin, hexToBytes(saltHex), {c: iterationCount, dkLen: 32}),
  );
}
