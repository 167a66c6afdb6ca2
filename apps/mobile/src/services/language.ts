import { type Language, languageSchema } from '@festival-tables/domain';
import { getLocales } from 'expo-localization';

/** Returns the first of the user's preferred languages that the app has, or English. */
export function getDeviceLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    const result = languageSchema.safeParse(languageCode);
    if (result.success) return result.data;
  }
  return 'en';
}
