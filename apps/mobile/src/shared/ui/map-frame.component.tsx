import {
  createContext,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../theme';
import { Frame } from './frame.component';
import { IconButton } from './icon-button.component';
import { Row, Stack } from './layout.component';
import { OfflineBanner } from './notice.component';

/** How much of a map's top and bottom lies under other things. */
export const CoveredEdges = createContext({ top: 0, bottom: 0 });

function onKeyboardChange(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

interface MapFrameProps {
  map: ReactNode;
  onBack?: () => void;
  /** Floats at the top of the map, beside the back button. */
  header?: ReactNode;
  /** Floats in the map's lower right corner. */
  mapAction?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Change it when the panel takes on a new subject, to show it from its top. */
  panelKey?: string;
  children: ReactNode;
}

/** A map above a panel. The panel takes the height it needs, and scrolls once the map is down to a strip. */
export function MapFrame({
  map,
  onBack,
  header,
  mapAction,
  footer,
  panelKey,
  children,
}: MapFrameProps): ReactElement {
  const { t } = useTranslation();
  const { radius, space } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isKeyboardUp = useSyncExternalStore(onKeyboardChange, () =>
    Keyboard.isVisible(),
  );
  // A form needs the room more: the strip then holds only the back button.
  const strip = space(isKeyboardUp ? 21 : 40);
  const covered = {
    top: top + (onBack || header ? space(15) : 0),
    bottom: radius.sheet,
  };
  return (
    <Frame background="card" footer={footer}>
      <View style={styles.body}>
        <View style={[styles.mapArea, { height: top + strip }]}>
          <CoveredEdges value={covered}>{map}</CoveredEdges>
          <Stack gap={2} style={[styles.top, { top }]}>
            <Row style={styles.passThrough}>
              {onBack && (
                <IconButton
                  floating
                  icon="chevron-back"
                  label={t('common.back')}
                  onPress={onBack}
                />
              )}
              <Stack fill gap={2} style={styles.passThrough}>
                {header || <OfflineBanner />}
              </Stack>
            </Row>
            {!!header && <OfflineBanner />}
          </Stack>
          <View style={styles.mapAction}>{mapAction}</View>
        </View>
        <View style={styles.panel}>
          <ScrollView
            key={panelKey}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Frame>
  );
}

const useStyles = createStyles(({ colors, radius, shadow, space }) => ({
  // Keeps the panel's shadow off the footer.
  body: { flex: 1, overflow: 'hidden' },
  mapArea: {
    flexGrow: 1,
    marginBottom: -radius.sheet,
    backgroundColor: colors.mapLand,
  },
  top: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: space(4),
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'box-none' },
  mapAction: {
    position: 'absolute',
    right: space(4),
    bottom: radius.sheet + space(6),
  },
  panel: {
    flexShrink: 1,
    paddingTop: space(4),
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  content: {
    gap: space(3),
    paddingHorizontal: space(5),
    paddingTop: space(1),
    paddingBottom: space(2),
  },
}));
