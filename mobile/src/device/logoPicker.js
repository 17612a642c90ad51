import { launchImageLibraryAsync } from 'expo-image-picker';
import { ARTWORK, shrinkImage } from './images.js';

/**
 * Lets the user choose a picture, with no permission needed. Gives `{uri, type}` for `queueMedia`, or
 * null if they backed out. Rejects with a message fit to show when the file is no picture.
 */
export async function pickLogo() {
  try {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return canceled ? null : await shrinkImage(assets[0].uri, ARTWORK);
  } catch (cause) {
    throw new Error('That file could not be read as a picture. Choose a JPEG or PNG.', { cause });
  }
}
