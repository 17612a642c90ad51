/** `(key, make)` gives what was made for that key. Past `most` keys, the oldest is forgotten. */
export function boundedCache(most) {
  const made = new Map();
  return (key, make) => {
    if (!made.has(key)) {
      if (made.size >= most) made.delete(made.keys().next().value);
      made.set(key, make());
    }
    return made.get(key);
  };
}
