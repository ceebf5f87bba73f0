import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { errorText } from '../i18n';
import { createStyles, useTheme, type Tone } from '../theme';
import { Notice, type NoticeProps } from './notice.component';
import type { ControlProps } from './touchable.component';

const thenHide = (action: ControlProps): ControlProps => ({
  ...action,
  onPress() {
    action.onPress();
    Toast.hide();
  },
});

export function showToast(
  text: string,
  tone: Tone = 'success',
  action?: ControlProps,
): void {
  const props = { text, tone, action: action && thenHide(action) };
  Toast.show({ type: 'notice', props });
  AccessibilityInfo.announceForAccessibility(text);
}

export const showError = (error: unknown): void =>
  showToast(errorText(error), 'danger');

/** Mounted once, above everything else. */
export function ToastHost(): ReactElement {
  const { space } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notice = ({ isVisible, props }: ToastConfigParams<NoticeProps>) =>
    isVisible && (
      <View style={styles.toast}>
        <Notice {...props} />
      </View>
    );
  return <Toast config={{ notice }} topOffset={insets.top + space(3)} />;
}

const useStyles = createStyles(({ radius, shadow }) => ({
  toast: {
    width: '90%',
    borderRadius: radius.field,
    boxShadow: shadow.floating,
  },
}));
