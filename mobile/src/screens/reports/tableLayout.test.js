import fc from 'fast-check';
import { layOutTable } from './tableLayout';

const column = (key, kind, brief = true) => ({ key, label: key, kind, brief });

const table = {
  columns: [
    column('number', 'text'),
    column('date', 'day', false),
    column('customer', 'text'),
    column('total', 'money'),
    column('paid', 'money', false),
    column('balance', 'money'),
  ],
  rows: [
    {
      number: 'INV-2027-0001',
      date: '2027-01-06',
      customer: 'Kavita Nair',
      total: 236_000,
      paid: 0,
      balance: 236_000,
    },
  ],
  totals: { total: 1_534_327_000, paid: 0, balance: 59_847_000 },
};

const keysOf = (columns) => columns.map(({ key }) => key);

test.each([
  ['a desk shows every column', 1100, 1, ['number', 'date', 'customer', 'total', 'paid', 'balance'], []],
  ['a phone keeps amounts in columns', 330, 1, ['number', 'total', 'balance'], ['customer']],
  ['large text moves them beneath the row', 300, 1.7, ['number'], ['customer', 'total', 'balance']],
])('%s', (_name, room, fontScale, inColumns, inWords) => {
  const { columns, beneath } = layOutTable(table, { room, fontScale });
  expect([keysOf(columns), keysOf(beneath)]).toEqual([inColumns, inWords]);
});

test('at any width and text size a table fills its room, and shows what it is sorted by', () => {
  const sizes = fc.record({
    room: fc.integer({ min: 200, max: 1200 }),
    fontScale: fc.constantFrom(1, 1.3, 2),
  });
  fc.assert(
    fc.property(sizes, (size) => {
      const { columns, beneath, width } = layOutTable({ ...table, sort: { key: 'paid' } }, size);
      expect(width).toBeCloseTo(size.room);
      expect(keysOf([...columns, ...beneath])).toContain('paid');
    }),
    { seed: 7 },
  );
});
