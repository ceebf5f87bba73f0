import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme';
import { Frame } from './frame.component';
import { IconButton } from './icon-button.component';
import { Row, Stack } from './layout.component';
import { OfflineBanner } from './notice.component';
import { Text } from './text.component';

interface ScreenProps {
  title?: string;
  /** Adds the back button, and makes the title small. */
  onBack?: () => void;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list, and its own padding. */
  scroll?: boolean;
  background?: 'page' | 'card';
  children: ReactNode;
}

/** Owns a screen's safe area, keyboard, scrolling, header and offline banner. */
export function Screen({
  title,
  onBack,
  footer,
  scroll = true,
  background = 'page',
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useScreenStyles();
  const insets = useSafeAreaInsets();
  return (
    <Frame background={background} footer={footer}>
      <Stack gap={2} style={[styles.header, { marginTop: insets.top }]}>
        <Row gap={0} style={onBack ? styles.withBack : styles.large}>
          {onBack && (
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
          {!!title && (
            <Text role="heading" variant={onBack ? 'heading' : 'title'}>
              {title}
            </Text>
          )}
        </Row>
        <OfflineBanner />
      </Stack>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <Stack fill>{children}</Stack>
      )}
    </Frame>
  );
}

export const useScreenStyles = createStyles(({ space }) => ({
  header: {
    paddingHorizontal: space(5),
    paddingTop: space(2),
    paddingBottom: space(1),
  },
  withBack: { marginLeft: -space(3) },
  large: { paddingTop: space(4) },
  content: {
    flexGrow: 1,
    gap: space(3),
    padding: space(5),
    paddingTop: space(3),
  },
}));
