import { del, get, set } from 'idb-keyval';
import { fileGone } from '../core/errors.js';
import { blobDataUri } from './blobDataUri.js';

const nameOf = (memberId, key) => `bilty:file:${memberId}:${key}`;
const blobAt = async (uri) => (await fetch(uri)).blob();

async function part(memberId, key) {
  const blob = await get(nameOf(memberId, key));
  if (!blob) throw fileGone();
  return blob;
}

/** Files that wait for upload, in IndexedDB because a blob address dies with its tab. */
export const keptFiles = {
  keep: async (memberId, key, uri) => set(nameOf(memberId, key), await blobAt(uri)),
  part,
  dataUri: async (memberId, key) => blobDataUri(await part(memberId, key)),
  remove: (memberId, key) => del(nameOf(memberId, key)),
};

/** A picked file, as the browser's FormData takes it. */
export const filePart = async ({ uri, name = 'file' }) => new File([await blobAt(uri)], name);
