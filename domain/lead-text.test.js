import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DEFAULT_SOURCES, GOODS_TYPES } from './defaults.js';
import { readLead } from './lead-text.js';
import { EXAMPLES } from './testing/lead-examples.js';
import { MAX_LEAD_LENGTH } from './lead/message.js';

const TODAY = '2027-01-06';
const FIELDS = [
  'name',
  'phone',
  'fromCity',
  'toCity',
  'moveDate',
  'goodsType',
  'hasVehicle',
  'source',
  'email',
];

const expected = (label) =>
  Object.fromEntries(
    label
      .split('|')
      .flatMap((value, index) => (value ? [[FIELDS[index], { yes: true, no: false }[value] ?? value]] : [])),
  );

for (const [text, label] of EXAMPLES) {
  test(`reads ${JSON.stringify(text.slice(0, 60))}`, () =>
    assert.deepEqual(readLead(text, TODAY), expected(label)));
}

test('a date is the same in every time zone', (t) => {
  const zone = process.env.TZ;
  t.after(() => (zone ? (process.env.TZ = zone) : delete process.env.TZ));
  for (const name of ['Pacific/Kiritimati', 'America/Los_Angeles', 'Asia/Kolkata']) {
    process.env.TZ = name;
    const days = ['tomorrow', 'on Friday', 'on 1 Jan'].map(
      (when) => readLead(`shifting ${when}`, '2026-12-30').moveDate,
    );
    assert.deepEqual(days, ['2026-12-31', '2027-01-01', '2027-01-01']);
  }
});

test('any mix of words and noise gives only fields that the form accepts', () => {
  const words = fc.constantFrom(...EXAMPLES.flatMap(([text]) => text.split(' ')));
  const texts = fc.array(fc.oneof(words, words, fc.string({ unit: 'binary', maxLength: 4 })), {
    maxLength: 40,
  });
  fc.assert(
    fc.property(texts, (parts) => {
      const lead = readLead(parts.join(' '), TODAY);
      assert.ok(Object.values(lead).every((value) => value !== '' && value !== null));
      if (lead.phone) assert.match(lead.phone, /^[6-9]\d{9}$/);
      if (lead.moveDate) assert.ok(/^2027-\d\d-\d\d$/.test(lead.moveDate) && lead.moveDate >= TODAY);
      if (lead.goodsType) assert.ok(GOODS_TYPES.includes(lead.goodsType));
      if (lead.source) assert.ok(DEFAULT_SOURCES.includes(lead.source));
    }),
    { seed: 7, numRuns: 1000 },
  );
});

test('a megabyte of any one thing is read only as far as the limit', () => {
  for (const unit of [
    '9',
    ' ',
    'a',
    'a.',
    '1/',
    'to ',
    '-',
    ',',
    '\n',
    '\t',
    'Pune ',
    'name: ',
    '1 jan ',
    'no car ',
  ]) {
    const text = unit.repeat(1_000_000 / unit.length);
    assert.deepEqual(readLead(`${text} 9000000101`, TODAY), readLead(text.slice(0, MAX_LEAD_LENGTH), TODAY));
  }
});
