import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../shared/theme';

export function useNavigationTheme(): Theme {
  const { dark, colors, fonts } = useTheme();
  return useMemo(
    () => ({
      dark,
      colors: {
        primary: colors.link,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
      fonts: {
        ...DefaultTheme.fonts,
        medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      },
    }),
    [dark, colors, fonts],
  );
}
