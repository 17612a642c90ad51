import { createNavigationContainerRef } from '@react-navigation/native';

/** For code outside a screen, such as a tapped reminder. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef();
