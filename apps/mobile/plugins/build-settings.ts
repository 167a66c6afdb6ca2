import { z } from 'zod';

const buildEnvironmentSchema = z
  .object({
    APP_VARIANT: z.enum(['development', 'release']).default('release'),
    API_URL: z
      .url({ protocol: /^https?$/, error: 'must be a URL such as https://api.example.com' })
      .optional(),
    APP_BUNDLE_ID: z
      .string()
      // The intersection of what Apple and Google accept: no hyphen and no underscore.
      .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, 'must be a reverse domain name of letters and digits')
      .default('com.example.festivaltables'),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}$/, 'must be 10 upper-case letters or digits')
      .optional(),
    APP_SENTRY_DSN: z.url({ protocol: /^https$/, error: 'must be an https URL' }).optional(),
    GOOGLE_SERVICES_FILE: z.string().optional(),
    EAS_PROJECT_ID: z.uuid().optional(),
  })
  .refine(({ APP_VARIANT, API_URL }) => APP_VARIANT === 'development' || API_URL?.startsWith('https://'), {
    path: ['API_URL'],
    error: 'must be an https URL in a release build; set APP_VARIANT=development for a development build',
  });

const DEVELOPMENT_API_URL = 'http://localhost:3000';

export interface BuildSettings {
  isRelease: boolean;
  /** Has no trailing slash. */
  apiUrl: string;
  bundleId: string;
  appleTeamId: string | undefined;
  sentryDsn: string | undefined;
  googleServicesFile: string | undefined;
  easProjectId: string | undefined;
}

/** An empty variable counts as unset. Throws an error that names each invalid variable. */
export function parseBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const result = buildEnvironmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`${problems.join('\n')}\nSee docs/phone-builds.md.`);
  }
  const variables = result.data;
  return {
    isRelease: variables.APP_VARIANT === 'release',
    apiUrl: (variables.API_URL ?? DEVELOPMENT_API_URL).replace(/\/+$/, ''),
    bundleId: variables.APP_BUNDLE_ID,
    appleTeamId: variables.APPLE_TEAM_ID,
    sentryDsn: variables.APP_SENTRY_DSN,
    googleServicesFile: variables.GOOGLE_SERVICES_FILE,
    easProjectId: variables.EAS_PROJECT_ID,
  };
}
