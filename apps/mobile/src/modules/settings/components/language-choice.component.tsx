import { languages } from '@cargo-ride/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sessionSlice } from '../../../core/session/session.slice';
import { languageNames, useLanguage } from '../../../shared/i18n';
import { createStyles } from '../../../shared/theme';
import { Row, Stack, Text, Touchable } from '../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { preferencesSlice } from '../store/preferences.slice';

const { profileLanguageChosen, welcomeLanguageChosen } =
  preferencesSlice.actions;

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const current = useLanguage();
  const isSignedIn = useAppSelector(sessionSlice.selectors.isSignedIn);
  const languageChosen = isSignedIn
    ? profileLanguageChosen
    : welcomeLanguageChosen;
  return (
    <Stack gap={1.5}>
      <Text variant="detail" weight="medium">
        {t('settings.language')}
      </Text>
      <Row wrap role="radiogroup" aria-label={t('settings.language')}>
        {languages.map(language => {
          const checked = language === current;
          return (
            <Touchable
              key={language}
              role="radio"
              aria-checked={checked}
              label={languageNames[language]}
              onPress={() => dispatch(languageChosen(language))}
              style={[styles.option, checked && styles.checked]}
            >
              <Text
                variant="detail"
                weight="medium"
                color={checked ? 'link' : 'text'}
              >
                {languageNames[language]}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space(1),
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
  },
  checked: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
    backgroundColor: colors.selected,
  },
}));
