import { Linking } from 'react-native';

/** Opens the page where a refused permission can be given, where there is one. */
export const openSystemSettings: (() => void) | undefined = () =>
  void Linking.openSettings();
