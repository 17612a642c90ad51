import { Linking } from 'react-native';

/** Takes the user to where a refused permission can be given. */
export const openSettings = () => Linking.openSettings();
