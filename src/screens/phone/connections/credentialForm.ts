import {z} from 'zod';
import type {CredentialInput, Provider} from '../../../api/generated';
import {zCredentialInput} from '../../../api/generated/zod.gen';
import {MINUTE_MS} from '../../../utils/timeUnits';

/** The server reads the whole booking system before it replies to a test, a save or a sync. */
export const SOURCE_READ_TIMEOUT_MS = 2 * MINUTE_MS;

export type Credential = CredentialInput['credential'];

/** Every field of a provider is required. */
export const credentialSchema = z.record(
  z.string(),
  zCredentialInput.shape.credential.valueType.trim().min(1),
);

export function createEmptyCredential(provider: Provider): Credential {
  return Object.fromEntries(provider.fields.map(field => [field.name, '']));
}
