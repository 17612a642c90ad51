import { KEYS } from './disk.js';

/** Half-typed forms, kept apart by the person who typed them. `ownerId()` names that person. */
export function createDrafts(disk, ownerId) {
  const keyFor = (name) => KEYS.drafts(ownerId()) + name;
  return {
    read: async (name) => (ownerId() ? disk.read(keyFor(name)) : null),
    write: async (name, values) => ownerId() && disk.keep(keyFor(name), values),
    remove: async (name) => ownerId() && disk.remove([keyFor(name)]),
  };
}
