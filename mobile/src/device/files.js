import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './fileName.js';

/** Where a file waits for the share sheet. The other app sees this name, extension included. */
export const outgoingFile = (name) => new File(Paths.cache, safeFileName(name));

/** Opens the share sheet for an `outgoingFile`. */
export const offerFile = (file, type) => shareAsync(file.uri, { mimeType: type, dialogTitle: file.name });

/**
 * Hands a file to the user: the share sheet on a phone, a download in a browser. `name` has its
 * extension, `type` is a MIME type, and `content` is a string or a Uint8Array.
 */
export async function shareFile({ name, type, content }) {
  const file = outgoingFile(name);
  file.create({ overwrite: true });
  file.write(content);
  await offerFile(file, type);
}
