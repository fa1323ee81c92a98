import type {z} from 'zod';
import type {CrashReporter} from '../native/CrashReporter';
import type {KeyValueStorage} from '../native/KeyValueStorage';

/** One JSON value in storage, validated when it is read. */
export class StoredValue<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly crashReporter: CrashReporter,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  /** Resolves to null when the value is absent or invalid, and rejects when storage fails. */
  async readValue(): Promise<Value | null> {
    const text = await this.storage.getItem(this.key);
    try {
      return text === null ? null : this.schema.parse(JSON.parse(text));
    } catch {
      // A parser's own message can quote the value, which may hold a name or a token.
      const error = new Error(`The stored value of ${this.key} is invalid`);
      this.crashReporter.reportError(error, 'storage.read');
      return null;
    }
  }

  writeValue(value: Value): Promise<void> {
    return this.storage.setItem(this.key, JSON.stringify(value));
  }
}
