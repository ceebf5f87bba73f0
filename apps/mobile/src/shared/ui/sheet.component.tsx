import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../theme';
import { IconButton } from './icon-button.component';
import { Row, Stack } from './layout.component';
import { Heading } from './text.component';
import { useSheetModal } from './use-sheet-modal.hook';

export interface SheetControl {
  open: boolean;
  /** The user dismissed it. Not called when `open` turns false. */
  onClose: () => void;
}

interface SheetProps extends SheetControl {
  title: string;
  children: ReactNode;
}

const slide = { duration: 250 };

/** A modal sheet as tall as its content. It is drawn outside its screen, so `useRoute` does not reach into it. */
export function Sheet(props: SheetProps): ReactElement {
  const { space } = useTheme();
  const insets = useSafeAreaInsets();
  const modal = useSheetModal(props.open, props.onClose);
  return (
    <BottomSheetModal
      {...modal}
      // Otherwise iOS reads the whole sheet as one element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={slide}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + space(4)}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SteadyContent {...props} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Content({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { space } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Stack
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      gap={3}
      style={[styles.content, { paddingBottom: insets.bottom + space(5) }]}
    >
      <Row spread style={styles.header}>
        <Heading style={styles.title}>{title}</Heading>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.close')}
          onPress={onClose}
        />
      </Row>
      {children}
    </Stack>
  );
}

/** A closing sheet keeps what it showed, though its owner has moved on. */
const SteadyContent = memo(Content, (_, next) => !next.open);

// The library's own three parts announce themselves in English only.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.backdrop}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[props.style, styles.scrim]}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  scrim: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: space(10),
    height: space(1),
    marginTop: space(2),
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  header: { marginRight: -space(3), marginBottom: -space(1) },
  title: { paddingVertical: space(2) },
  content: { paddingHorizontal: space(5) },
}));
