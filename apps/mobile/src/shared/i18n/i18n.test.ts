import type * as I18n from './i18n';
import * as en from './locales/en';
import * as fi from './locales/fi';
import * as lt from './locales/lt';

function startOnPhoneIn(languageTag?: string): typeof I18n {
  jest.resetModules();
  require('react-native-localize').findBestLanguageTag.mockReturnValue(
    languageTag && { languageTag },
  );
  return require('./i18n');
}

it("starts in the device's language, or else in English", () => {
  expect(startOnPhoneIn('fi').i18n.t('common.back')).toBe('Takaisin');
  expect(startOnPhoneIn(undefined).i18n.t('common.back')).toBe('Back');
});

it('counts in Lithuanian without Intl.PluralRules, as on Hermes', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  const { i18n } = startOnPhoneIn('lt');

  expect(
    [1, 2, 10, 11, 21, 22].map(count => i18n.t('rating.stars', { count })),
  ).toEqual([
    '1 žvaigždutė',
    '2 žvaigždutės',
    '10 žvaigždučių',
    '11 žvaigždučių',
    '21 žvaigždutė',
    '22 žvaigždutės',
  ]);
});

function placeholdersOf(texts: object | string, path = ''): string[] {
  if (typeof texts !== 'string') {
    return Object.entries(texts).flatMap(([key, text]) =>
      placeholdersOf(text, `${path}.${key}`),
    );
  }
  const names = texts.match(/{{(?!count}})\w+/g) ?? [];
  return names.map(name => path.replace(/_(one|few|other)$/, '') + name);
}

it.each(Object.entries({ fi, lt }))(
  'keeps every placeholder in %s',
  (_, texts) => {
    expect(new Set(placeholdersOf(texts))).toEqual(new Set(placeholdersOf(en)));
  },
);
