import { z } from 'zod';

import { ConfigurationError } from './configuration-error.ts';
import { DEFAULT_FESTIVAL_FILE } from './festival.ts';

const MIN_SESSION_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const APNS_VARIABLES = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_TOPIC'] as const;

// No message quotes a value, because several values are secrets.
const requiredSchema = z.string('must be set');
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const originSchema = httpUrlSchema.regex(/^https?:\/\/[^/?#]+\/?$/, 'must be an origin, without a path');
const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' });

const portSchema = z
  .string()
  .refine(
    (text) => /^\d+$/.test(text) && Number(text) <= MAX_PORT,
    `must be an integer from 0 to ${MAX_PORT}`,
  )
  .transform(Number);

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

// A range of /0 would let any client choose its address, and so its rate limit.
const proxyListSchema = z
  .string()
  .refine(
    (text) =>
      text.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success && !/\/0\s*$/.test(proxy)),
    "must list the proxies' IP addresses or CIDR ranges, separated by commas",
  );

const portalEnvironmentSchema = z.object({
  CONTACT_URL: requiredSchema.pipe(httpUrlSchema).transform((url) => new URL(url).href),
  FESTIVAL_FILE: z.string().default(DEFAULT_FESTIVAL_FILE),
  KAEFER_API_KEY: z.string().optional(),
});

const environmentSchema = z
  .object({
    DATABASE_URL: requiredSchema.pipe(databaseUrlSchema),
    SESSION_SECRET: requiredSchema.min(
      MIN_SESSION_SECRET_LENGTH,
      `must have at least ${MIN_SESSION_SECRET_LENGTH} characters`,
    ),
    ...portalEnvironmentSchema.shape,
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(3000),
    TRUST_PROXY: proxyListSchema.optional(),
    METRICS_PORT: portSchema.optional(),
    APNS_KEY_FILE: z.string().optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_TOPIC: z.string().optional(),
    APNS_ORIGIN: originSchema.default('https://api.push.apple.com'),
    FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
    FCM_ORIGIN: originSchema.default('https://fcm.googleapis.com'),
    SENTRY_DSN: httpUrlSchema.regex(/^https?:\/\/\w+(:\w*)?@.+\/\d+$/, 'must be a Sentry DSN').optional(),
  })
  .superRefine((environment, context) => {
    const missingNames = APNS_VARIABLES.filter((name) => environment[name] === undefined);
    if (missingNames.length < APNS_VARIABLES.length) {
      for (const name of missingNames) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: 'must be set with the other APNs variables',
        });
      }
    } else if (environment.FCM_SERVICE_ACCOUNT_FILE === undefined) {
      context.addIssue({ code: 'custom', message: 'APNS_KEY_FILE or FCM_SERVICE_ACCOUNT_FILE must be set' });
    }
  });
export type Environment = z.infer<typeof environmentSchema>;

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return parseVariables(environmentSchema, variables);
}

/** Parses only the variables that reading a portal needs. */
export function parsePortalEnvironment(
  variables: NodeJS.ProcessEnv,
): z.infer<typeof portalEnvironmentSchema> {
  return parseVariables(portalEnvironmentSchema, variables);
}

/** Parses only `DATABASE_URL`, which may be unset. */
export function parseDatabaseUrl(variables: NodeJS.ProcessEnv): string | undefined {
  return parseVariables(z.object({ DATABASE_URL: databaseUrlSchema.optional() }), variables).DATABASE_URL;
}

/** An empty value counts as unset. Throws a one-line `ConfigurationError` that names each bad variable. */
function parseVariables<Values>(schema: z.ZodType<Values>, variables: NodeJS.ProcessEnv): Values {
  const setVariables = Object.entries(variables).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;

  const reasons = result.error.issues.map(({ path, message }) => [...path, message].join(' '));
  throw new ConfigurationError(`Invalid configuration: ${reasons.join('; ')}. See .env.example.`);
}
