import Constants from 'expo-constants';
import { z } from 'zod';

const appSettingsSchema = z.object({ apiUrl: z.string(), sentryDsn: z.string().optional() });
export type AppSettings = z.infer<typeof appSettingsSchema>;

/** Reads the values that app.config.ts took from the environment at build time. */
export function readAppSettings(): AppSettings {
  return appSettingsSchema.parse(Constants.expoConfig?.extra);
}
