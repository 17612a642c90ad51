import fc from 'fast-check';
import { hasBars, layOutChart } from './chartLayout';

const DIGIT = 6.8;
const STARTS = { start: 0, middle: 0.5, end: 1 };

const chartOf = (shape, amounts) => ({
  shape,
  kind: 'money',
  series: ['Revenue'],
  points: amounts.map((value, index) => ({ label: `${index + 1} Dec`, bars: [{ value }] })),
});

test('a chart with no points, or only nil ones, has nothing to draw', () => {
  expect([[], [0, null], [1]].map((amounts) => hasBars(chartOf('trend', amounts)))).toEqual([
    false,
    false,
    true,
  ]);
});

test('a single point is labelled in crore', () => {
  const { labels } = layOutChart(chartOf('trend', [1_400_000_000]), 300);
  expect(labels.map(({ text }) => text)).toEqual(['1.4 Cr', '1 Dec']);
});

test('an axis has round steps', () => {
  const { labels } = layOutChart(chartOf('trend', Array(12).fill(189_000_000)), 300);
  expect(labels.slice(0, 3).map(({ text }) => text)).toEqual(['0', '10 L', '20 L']);
});

test('the two bars of a period stand closer to each other than to the next period', () => {
  const point = { label: 'Dec', bars: [{ value: 3 }, { value: 2 }] };
  const chart = { shape: 'trend', kind: 'count', series: ['Sent', 'Accepted'], points: Array(6).fill(point) };
  const [sent, accepted, next] = layOutChart(chart, 330).bars;
  expect(next.x - accepted.x).toBeGreaterThan(1.3 * (accepted.x - sent.x));
});

test('no label or bar leaves the chart', () => {
  const charts = fc
    .tuple(
      fc.constantFrom('trend', 'ranking'),
      fc.array(fc.option(fc.integer({ min: 0, max: 1e12 })), { maxLength: 60, size: 'max' }),
    )
    .map((parts) => chartOf(...parts))
    .filter(hasBars);
  fc.assert(
    fc.property(charts, fc.integer({ min: 260, max: 1200 }), (chart, width) => {
      const { bars, labels, height } = layOutChart(chart, width);
      const words = labels.map(({ text, x, y, anchor }) => ({
        x: x - text.length * DIGIT * STARTS[anchor],
        y: y - 10,
        width: text.length * DIGIT,
        height: 12,
      }));
      const inside = (box) =>
        box.x >= 0 && box.y >= 0 && box.x + box.width <= width && box.y + box.height <= height;
      expect([...bars, ...words].filter((box) => !inside(box))).toEqual([]);
    }),
    { seed: 7 },
  );
});
