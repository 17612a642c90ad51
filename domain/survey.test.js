import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ROOMS } from './job-documents.js';
import { countOf, itemsIn, recount } from './survey.js';

test('every room offers its common items, and then those added by name', () => {
  for (const room of ROOMS) assert.ok(itemsIn([], room).length > 1, room);
  const inventory = [
    { room: 'Kitchen', item: 'fridge', qty: 1 },
    { room: 'Kitchen', item: 'Wet grinder', qty: 1 },
    { room: 'Bedroom', item: 'Cradle', qty: 1 },
  ];
  assert.deepEqual(itemsIn(inventory, 'Kitchen'), [...itemsIn([], 'Kitchen'), 'Wet grinder']);
});

test('any run of taps leaves one line for an item, with a count above nothing', () => {
  const tap = fc.tuple(fc.constantFrom('Fridge', 'fridge'), fc.constantFrom(1, -1));
  fc.assert(
    fc.property(fc.array(tap), (taps) => {
      const inventory = taps.reduce((lines, [item, step]) => recount(lines, 'Kitchen', item, step), []);
      const expected = taps.reduce((count, [, step]) => Math.max(count + step, 0), 0);
      assert.equal(countOf(inventory, 'Kitchen', 'Fridge'), expected);
      assert.equal(inventory.length, Math.min(expected, 1));
    }),
    { seed: 1 },
  );
});
