// A field that was typed in and emptied again is as it was: missing, null and blank are one.
const comparable = (value) =>
  JSON.stringify(value ?? '', (_key, part) => (part === '' || part === null ? undefined : part));

/** The entries of `values` whose field reads differently in `typed` than it did in `before`. */
export const changedFields = (before, typed, values = typed) =>
  Object.fromEntries(
    Object.entries(values).filter(([name]) => comparable(typed[name]) !== comparable(before[name])),
  );
