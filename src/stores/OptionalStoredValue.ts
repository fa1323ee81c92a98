import {z} from 'zod';
import type {SharedDependencies} from '../native/SharedDependencies';
import {StoredValue} from './StoredValue';

const STORAGE_VERSION = 1;

/** A versioned value that the app works without, so a storage failure is reported and not thrown. */
export class OptionalStoredValue<Value> {
  private readonly stored: StoredValue<{version: number; value: Value}>;

  constructor(
    private readonly dependencies: Pick<
      SharedDependencies,
      'storage' | 'crashReporter'
    >,
    private readonly key: string,
    schema: z.ZodType<Value>,
  ) {
    this.stored = new StoredValue(
      dependencies.storage,
      dependencies.crashReporter,
      key,
      z.object({version: z.literal(STORAGE_VERSION), value: schema}),
    );
  }

  /** Resolves to null when the value is missing, invalid or unreadable. */
  async readValue(): Promise<Value | null> {
    try {
      return (await this.stored.readValue())?.value ?? null;
    } catch (error) {
      this.dependencies.crashReporter.reportError(error, 'storage.read');
      return null;
    }
  }

  /** A `value` of null removes the stored one. */
  async writeValue(value: Value | null): Promise<void> {
    const {storage, crashReporter} = this.dependencies;
    try {
      await (value === null
        ? storage.removeItem(this.key)
        : this.stored.writeValue({version: STORAGE_VERSION, value}));
    } catch (error) {
      crashReporter.reportError(error, 'storage.write');
    }
  }
}
