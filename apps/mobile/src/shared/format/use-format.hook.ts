import type { Language } from '@cargo-ride/contract';
import { useLanguage } from '../i18n';
import { createFormat, type Format } from './format';

const formats: Record<Language, Format> = {
  en: createFormat('en'),
  fi: createFormat('fi'),
  lt: createFormat('lt'),
};

export const useFormat = (): Format => formats[useLanguage()];
