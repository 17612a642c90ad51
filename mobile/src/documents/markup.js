import escaping from 'html-template-tag';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

// html-template-tag leaves the members of an array unescaped, prints null as a word and drops values
// from `src`, so it is handed one text at a time and never a whole template.
function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  if (value === null || value === undefined || value === false) return '';
  return escaping`${String(value)}`.replace(/\r?\n/g, '<br>');
}

/**
 * The template tag for every printed page, SVG included. A value prints as typed, line breaks too,
 * unless it is itself a result of `html`. Arrays may hold either; null, undefined and false print nothing.
 */
export const html = (strings, ...values) => new Markup(String.raw({ raw: strings }, ...values.map(sourceOf)));

/** A stylesheet for `printedPage`. Nothing is escaped, so it takes the app's own constants only. */
export const css = (strings, ...values) => new Markup(String.raw({ raw: strings }, ...values));
