export const PLACEHOLDERS = { name: "the customer's name", me: 'your name', business: 'your business' };

const PLACEHOLDER = /( ?)\{(\w+)\}/g;

/** A placeholder with no value goes with the space before it: "Namaste {name}," reads "Namaste,". */
export const fillTemplate = (text, values) =>
  text
    .replace(PLACEHOLDER, (whole, space, word) => {
      const key = word.toLowerCase();
      if (!Object.hasOwn(PLACEHOLDERS, key)) return whole;
      return values[key] ? space + values[key] : '';
    })
    .trim();

/** What is wrong with a template, as `{field: message}`, or null. A slip would reach the customer as typed. */
export function templateProblem({ text }) {
  const unknown = [...text.matchAll(PLACEHOLDER)].find(
    ([, , word]) => !Object.hasOwn(PLACEHOLDERS, word.toLowerCase()),
  );
  return unknown ? { text: `{${unknown[2]}} cannot be filled in. Use {name}, {me} or {business}` } : null;
}
