import Clipboard from '@react-native-clipboard/clipboard';

/** Empty when the clipboard holds no text, or the user refuses to share it. */
export const readClipboard = (): Promise<string> =>
  Clipboard.getString().catch(() => '');
