import { Linking } from 'react-native';

/**
 * Hands a link to the app that owns its scheme, and resolves to whether there is one. Trying is the test:
 * `canOpenURL` says no to any scheme that the build does not list.
 */
export const openApp = (url) =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );
