import { resolve } from 'node:path';

import * as z from 'zod';

import { OperatorError } from './operatorError';

/** `lan` is the demo made reachable by a phone, so without the fixed code. */
export type Mode = 'serve' | 'demo' | 'lan';

export interface OidcProvider {
  id: string;
  name: string;
  issuer: string;
  clientId: string;
}

export interface Settings {
  mode: Mode;
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  smtpUrl: string | undefined;
  mailFrom: string;
  /** Without a trailing slash. Read it through `publicUrlOf`. */
  publicUrl: string | undefined;
  trustProxy: boolean | string;
  rateLimitPerMin: number;
  videoQuotaGb: number;
  privacyUrl: string | undefined;
  oidcProviders: OidcProvider[];
  logLevel: string;
}

const webUrl = z.url({
  protocol: /^https?$/,
  error: 'must be an http:// or https:// address',
});

const providers = z
  .string()
  .transform((json, check): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      check.addIssue('must be a JSON array of {id, name, issuer, clientId}');
      return z.NEVER;
    }
  })
  .pipe(
    z.array(
      z.object({
        id: z.string().regex(/^[\w-]{1,40}$/),
        name: z.string().min(1),
        issuer: webUrl,
        clientId: z.string().min(1),
      })
    )
  );

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const trustProxy = z.union(
  [
    z.stringbool({ truthy: ['true', '1'], falsy: ['false', '0'] }),
    z
      .string()
      .refine((list) =>
        list
          .split(',')
          .every((entry) => proxyAddress.safeParse(entry.trim()).success)
      ),
  ],
  'must be true, false, or the addresses of the proxies'
);

function numeric(message: string): z.ZodCoercedNumber {
  return z.coerce.number(message);
}

const environment = z.object({
  PORT: numeric('must be a port number').int().min(0).max(65535).default(3000),
  HOST: z.string().optional(),
  DATA_DIR: z.string().optional(),
  // Not z.url(): an address for a Unix socket has no host.
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
    .optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'must be an smtp:// or smtps:// address',
    })
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]+@[^\r\n]+$/, 'must hold a mail address')
    .optional(),
  PUBLIC_URL: webUrl.optional(),
  TRUST_PROXY: trustProxy.default(false),
  RATE_LIMIT_PER_MIN: numeric('must be a whole number above 0')
    .int()
    .positive()
    .default(600),
  VIDEO_QUOTA_GB: numeric('must be a number, 0 or more').min(0).default(5),
  PRIVACY_URL: webUrl.optional(),
  OIDC_PROVIDERS: providers.default([]),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

const LOOPBACK = '127.0.0.1';

function hostFor(mode: Mode, given: string | undefined): string {
  if (mode === 'demo') return LOOPBACK;
  return given ?? (mode === 'lan' ? '0.0.0.0' : LOOPBACK);
}

export function readSettings(mode: Mode, env: NodeJS.ProcessEnv): Settings {
  // An empty line in an environment file means "not set".
  const given = Object.fromEntries(
    Object.entries(env).map(([name, text]) => [name, text?.trim() || undefined])
  );
  const real = mode === 'serve';
  const parsed = environment.safeParse(
    real ? given : { ...given, DATABASE_URL: undefined, SMTP_URL: undefined }
  );
  if (!parsed.success) {
    // The values are left out, since some hold passwords.
    const lines = parsed.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`
    );
    throw new OperatorError(lines.join('\n'));
  }

  const values = parsed.data;
  const domain = new URL(values.PUBLIC_URL ?? 'http://localhost').hostname;
  return {
    mode,
    port: values.PORT,
    host: hostFor(mode, values.HOST),
    dataDir: resolve(values.DATA_DIR ?? (real ? 'data' : 'demo-data')),
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM ?? `Gym Gamification <no-reply@${domain}>`,
    publicUrl: values.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: values.TRUST_PROXY,
    rateLimitPerMin: values.RATE_LIMIT_PER_MIN,
    videoQuotaGb: values.VIDEO_QUOTA_GB,
    privacyUrl: values.PRIVACY_URL,
    oidcProviders: values.OIDC_PROVIDERS,
    logLevel: values.LOG_LEVEL,
  };
}
