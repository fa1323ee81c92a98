import {z} from 'zod';

const ENCRYPTION_KEY_BYTES = 32;

const commaSeparatedSchema = z
  .string()
  .default('')
  .transform(text =>
    text
      .split(',')
      .map(item => item.trim().toLowerCase())
      .filter(Boolean),
  );

const environmentSchema = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(20),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: z.url({protocol: /^https?$/}),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LISTEN_ADDRESS: z.string().min(1).default('0.0.0.0'),
  CREDENTIAL_ENCRYPTION_KEY: z
    .base64()
    .transform(text => Buffer.from(text, 'base64'))
    .refine(
      key => key.length === ENCRYPTION_KEY_BYTES,
      `Expected ${ENCRYPTION_KEY_BYTES} bytes in base64`,
    ),
  OUTBOUND_ALLOWED_HOSTS: commaSeparatedSchema,
  TRUSTED_PROXIES: commaSeparatedSchema.pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'Expected an IP address or a CIDR range',
      ),
    ),
  ),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

/** The validated settings; a class, so that it is also the injection token. */
export abstract class Settings {
  abstract readonly databaseUrl: string;
  abstract readonly databasePoolSize: number;
  abstract readonly smtpUrl: string;
  abstract readonly mailFrom: string;
  /** Without a trailing slash. */
  abstract readonly publicUrl: string;
  abstract readonly port: number;
  abstract readonly listenAddress: string;
  abstract readonly credentialEncryptionKey: Buffer;
  abstract readonly outboundAllowedHosts: string[];
  abstract readonly trustedProxies: string[];
  abstract readonly logLevel: string;
}

type Environment = Record<string, string | undefined>;

/** Throws one error that names every invalid variable, and none of their values. */
function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: Environment,
): Values {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) =>
    value?.trim(),
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: issue =>
      issue.input === undefined ? 'Required, but not set' : undefined,
  });
  if (!result.success) {
    throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(
    environmentSchema.pick({DATABASE_URL: true}),
    environment,
  ).DATABASE_URL;
}

export function parseSettings(environment: Environment): Settings {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: values.PUBLIC_URL.replace(/\/+$/, ''),
    port: values.PORT,
    listenAddress: values.LISTEN_ADDRESS,
    credentialEncryptionKey: values.CREDENTIAL_ENCRYPTION_KEY,
    outboundAllowedHosts: values.OUTBOUND_ALLOWED_HOSTS,
    trustedProxies: values.TRUSTED_PROXIES,
    logLevel: values.LOG_LEVEL,
  };
}
