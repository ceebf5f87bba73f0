import { useMemo } from 'react';
import { useLanguage } from '../i18n';
import { createFormat, type Format } from './format';

export function useFormat(): Format {
  const language = useLanguage();
  return useMemo(() => createFormat(language), [language]);
}
