import { type Language, languageSchema } from '@festival-tables/domain';
import { useTranslation } from 'react-i18next';

/** Returns the language to pass to the domain package's format functions. */
export function useLanguage(): Language {
  return languageSchema.parse(useTranslation().i18n.language);
}
