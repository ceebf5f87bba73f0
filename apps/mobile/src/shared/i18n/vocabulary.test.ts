import { renderHook } from '@testing-library/react-native';
import { i18n, useVocabulary } from '.';

it('translates the words it knows, and leaves the rest as typed', async () => {
  await i18n.changeLanguage('fi');
  const { result } = renderHook(() => useVocabulary('orders.colours'));

  expect(['White', 'Teal', 'constructor'].map(result.current)).toEqual([
    'Valkoinen',
    'Teal',
    'constructor',
  ]);
});
