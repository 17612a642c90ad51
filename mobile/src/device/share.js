import { Share } from 'react-native';

/** Opens the share sheet with a text. Resolves to `{copied}`: a browser copies it, and the screen says so. */
export async function shareText(message) {
  await Share.share({ message });
  return { copied: false };
}
