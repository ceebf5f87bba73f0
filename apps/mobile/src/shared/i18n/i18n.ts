// Hermes has no Intl.PluralRules, which i18next reads as it starts.
import 'intl-pluralrules';
import { languages, type Language } from '@cargo-ride/contract';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import { reasonOf } from '../../core/api/api-error';
import * as en from './locales/en';
import * as fi from './locales/fi';
import * as lt from './locales/lt';
import type { Finnish, Lithuanian } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language in its own words, so that anyone can find theirs. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  fi: 'Suomi',
  lt: 'Lietuvių',
};

export const deviceLanguage = (): Language =>
  findBestLanguageTag(languages)?.languageTag ?? 'en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: { ...en } },
    fi: { translation: { ...fi } satisfies Finnish<typeof en> },
    lt: { translation: { ...lt } satisfies Lithuanian<typeof en> },
  },
  lng: deviceLanguage(),
  supportedLngs: languages,
  fallbackLng: 'en',
  initAsync: false,
  // Texts go into <Text>, never into markup.
  interpolation: { escapeValue: false },
});

export const useLanguage = (): Language =>
  useTranslation().i18n.language as Language;

export const errorText = (error: unknown): string =>
  i18n.t(`refusals.${reasonOf(error)}`);

/** For free text from the server: a word that we know is translated, and any other shown as typed. */
export function useVocabulary(
  key: 'orders.colours' | 'rating.tags',
): (word: string) => string {
  const { t } = useTranslation();
  const known = new Map(
    Object.entries<string>(t(key, { returnObjects: true })),
  );
  return word => known.get(word.toLowerCase()) ?? word;
}
