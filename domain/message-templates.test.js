import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DEFAULT_TEMPLATES } from './defaults.js';
import { fillTemplate, templateProblem } from './message-templates.js';

test('placeholders are filled in any letter case', () => {
  const values = { name: 'Meera', me: 'Imran', business: 'Sahyadri' };
  assert.equal(fillTemplate('Hi {Name}, {me} of {BUSINESS}', values), 'Hi Meera, Imran of Sahyadri');
});

test('an unknown name leaves no gap', () => {
  assert.equal(fillTemplate('Namaste {name}, welcome', { name: null }), 'Namaste, welcome');
});

test('a name goes in exactly as it was typed', () => {
  const names = fc.oneof(fc.string({ minLength: 1 }), fc.constantFrom('$&', '{me}'));
  fc.assert(
    fc.property(names, (name) => fillTemplate('<{name}>', { name, me: 'Imran' }) === `<${name}>`),
    { seed: 1 },
  );
});

test('a misspelt placeholder is refused, and the starting messages have none', () => {
  assert.match(templateProblem({ text: 'Hi {constructor}' }).text, /^\{constructor\} cannot be filled in/);
  for (const template of DEFAULT_TEMPLATES) assert.equal(templateProblem(template), null);
});
