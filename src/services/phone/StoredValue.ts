import {z} from 'zod';
import type {SharedDependencies} from '../../native/SharedDependencies';

const STORAGE_VERSION = 1;

/** A versioned value that the app works without, so a storage failure is reported and not thrown. */
export class StoredValue<Value> {
  constructor(
    private readonly dependencies: Pick<
      SharedDependencies,
      'storage' | 'crashReporter'
    >,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  /** Resolves to null when the value is missing or invalid. */
  async readValue(): Promise<Value | null> {
    try {
      const text = await this.dependencies.storage.getItem(this.key);
      if (text === null) {
        return null;
      }
      const {value} = z
        .object({version: z.literal(STORAGE_VERSION), value: z.unknown()})
        .parse(JSON.parse(text));
      return this.schema.parse(value);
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
        : storage.setItem(
            this.key,
            JSON.stringify({version: STORAGE_VERSION, value}),
          ));
    } catch (error) {
      crashReporter.reportError(error, 'storage.write');
    }
  }
}
