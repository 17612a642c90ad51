import { createHash } from 'node:crypto';

/** Choices that a seed fixes. */
export function chanceFrom(seed) {
  let draws = 0;
  const bytes = () =>
    createHash('md5')
      .update(`${seed}:${(draws += 1)}`)
      .digest();
  const below = (count) => bytes().readUInt32BE() % count;
  return {
    below,
    oneIn: (count) => below(count) === 0,
    pick: (items) => (items.length > 0 ? items[below(items.length)] : undefined),
    id: () =>
      bytes()
        .toString('hex')
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}
