import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme, type ColorRole } from '../theme';
import { Stack } from './layout.component';

interface FrameProps extends Pick<ViewProps, 'children'> {
  background: ColorRole;
  footer?: ReactNode;
}

/** Keeps a screen and its pinned footer clear of the keyboard and the home bar. */
export function Frame({
  background,
  footer,
  children,
}: FrameProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    // Android draws edge to edge, so it too leaves the keyboard to the app.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { backgroundColor: colors[background] }]}
    >
      <Stack fill style={!aboveTabBar && { paddingBottom: insets.bottom }}>
        {children}
        {footer && (
          <Stack gap={2} style={styles.footer}>
            {footer}
          </Stack>
        )}
      </Stack>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ space }) => ({
  frame: { flex: 1 },
  footer: {
    paddingHorizontal: space(5),
    paddingTop: space(2),
    paddingBottom: space(4),
  },
}));
