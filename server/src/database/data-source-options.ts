import type {DataSourceOptions} from 'typeorm';
import {InitialSchema1799582400000} from './migrations/1799582400000-initial-schema';
import {SnakeCaseNamingStrategy} from './snake-case-naming.strategy';

const CONNECT_TIMEOUT_MS = 10_000;
/** Releases the row locks of an instance that vanished without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export function createDataSourceOptions(
  databaseUrl: string,
  poolSize?: number,
): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    poolSize,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    applicationName: 'afterstay',
    extra: {
      // JIT compilation takes longer than any of these queries does without it.
      options: '-c jit=off',
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
    namingStrategy: new SnakeCaseNamingStrategy(),
    // Selects gen_random_uuid(), which is built in since PostgreSQL 13.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    migrations: [InitialSchema1799582400000],
  };
}
