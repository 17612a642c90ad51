import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Every file below a folder in a fixed order, without hidden entries and the folders named in `skip`. */
export function filesBelow(folder, skip = []) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !name.startsWith('.') && name !== 'node_modules' && !skip.includes(name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? filesBelow(file, skip) : [file];
    })
    .sort();
}
