import { languages } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { languageNames, useLanguage } from '../../../shared/i18n';
import { ListRow, Stack, Text } from '../../../shared/ui';
import { preferencesSlice } from '../store/preferences.slice';

const { languageChosen } = preferencesSlice.actions;

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const current = useLanguage();
  return (
    <Stack role="radiogroup" aria-label={t('settings.language')}>
      <Text variant="detail" weight="medium">
        {t('settings.language')}
      </Text>
      {languages.map(language => (
        <ListRow
          key={language}
          title={languageNames[language]}
          checked={language === current}
          onPress={() => dispatch(languageChosen(language))}
        />
      ))}
    </Stack>
  );
}
