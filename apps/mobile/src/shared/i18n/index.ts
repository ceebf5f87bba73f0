export { errorText } from './error-text';
export { deviceLanguage, i18n, languageNames, useLanguage } from './i18n';
export { useVocabulary } from './use-vocabulary.hook';
