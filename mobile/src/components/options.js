/** Options as `{value, label}` from a list of them, a list of strings or a table of domain/statuses. */
export function toOptions(options) {
  if (Array.isArray(options)) {
    return options.map((option) => (typeof option === 'string' ? { value: option, label: option } : option));
  }
  return Object.entries(options).map(([value, entry]) => ({ value, label: entry.label ?? entry }));
}
