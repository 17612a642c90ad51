import { Directory, File, Paths } from 'expo-file-system';
import { fileGone } from '../core/errors.js';

const folderOf = (memberId) => new Directory(Paths.document, 'outbox', memberId);
const fileOf = (memberId, key) => new File(folderOf(memberId), key);

/** Files that wait for upload, in the documents folder because the system may clear the cache. */
export const keptFiles = {
  async keep(memberId, key, uri) {
    folderOf(memberId).create({ intermediates: true, idempotent: true });
    const file = fileOf(memberId, key);
    // A signature arrives as a data URI, with no file behind it.
    if (uri.startsWith('data:')) file.write(uri.slice(uri.indexOf(',') + 1), { encoding: 'base64' });
    else await new File(uri).copy(file);
  },
  async part(memberId, key, type) {
    const file = fileOf(memberId, key);
    if (!file.exists) throw fileGone();
    return { uri: file.uri, name: key, type };
  },
  async dataUri(memberId, key, type) {
    return `data:${type};base64,${await fileOf(memberId, key).base64()}`;
  },
  async remove(memberId, key) {
    const file = fileOf(memberId, key);
    if (file.exists) file.delete();
  },
};

/** A picked file, as React Native's FormData takes it. */
export const filePart = async ({ uri, name = 'file', type, mimeType }) => ({
  uri,
  name,
  type: type ?? mimeType ?? 'application/octet-stream',
});
