import { useTranslation } from 'react-i18next';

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
