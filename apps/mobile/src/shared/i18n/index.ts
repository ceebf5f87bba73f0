export { errorText, reasonText } from './error-text';
export { deviceLanguage, i18n, languageNames, useLanguage } from './i18n';
