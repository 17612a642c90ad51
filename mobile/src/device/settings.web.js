import { tell } from '../components/Dialog';

/** A page cannot open the browser's settings, so it says where they are. */
export const openSettings = () =>
  tell({
    title: 'Allow it in your browser',
    message:
      'Select the icon at the left of the address bar, allow the permission for this site, then try again.',
  });
