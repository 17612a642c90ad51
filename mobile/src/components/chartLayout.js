import { formatOnChart } from '@bilty/domain/reports/cells.js';
import { colors, type } from '../constants/theme.js';

export const CHART_FONT = type.small.fontSize;
export const SERIES_COLORS = [colors.primary, colors.accent, colors.muted];

const GAP = 6;
const PLOT_HEIGHT = 120;
const WIDEST_BAR = 44;
const LYING_BAR = 15;
const LYING_ROW = 22;
const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

// SVG cannot measure text before drawing it, so room is kept for a generous letter.
const textWidth = (text, font) => text.length * font * 0.6;

const widest = (texts, font) => Math.max(0, ...texts.map((text) => textWidth(text, font)));

export const valuesOf = ({ points }) => points.flatMap(({ bars }) => bars.map(({ value }) => value));

/** A small amount keeps a sliver, so that it does not read as nothing. */
const lengthOf = (value, most, room) => (value > 0 ? Math.max((value / most) * room, 2) : 0);

function shortened(text, room, font) {
  if (textWidth(text, font) <= room) return text;
  const letters = Array.from(text).slice(0, Math.floor(room / textWidth('…', font)) - 1);
  return `${letters.join('')}…`;
}

/** A top for the axis whose half is a round, whole number too. */
function roundTop(most) {
  const unit = 10 ** Math.floor(Math.log10(Math.max(most / 2, 1)));
  return (
    2 * ROUND_STEPS.map((step) => step * unit).find((half) => half >= most / 2 && Number.isInteger(half))
  );
}

function trend(chart, width, font) {
  const { kind, series, points } = chart;
  const values = valuesOf(chart);
  const written = (value) => formatOnChart(kind, value);
  const line = font + 8;
  // A period's bars stand closer to each other than to the next period's.
  const pitchIn = (room) => Math.min((room / points.length / series.length) * 0.8, WIDEST_BAR / 0.9);
  const valueRoom = series.length > 1 ? pitchIn(width) : width / points.length;
  const valuesFit = widest(values.map(written), font) + 4 <= valueRoom;
  const most = valuesFit ? Math.max(...values) : roundTop(Math.max(...values));
  const ticks = valuesFit ? [0] : [0, most / 2, most];
  const left = valuesFit ? 0 : widest(ticks.map(written), font) + GAP;
  const slot = (width - left) / points.length;
  const pitch = pitchIn(width - left);
  const thickness = pitch * 0.9;
  const floor = line + PLOT_HEIGHT;
  const topOf = (value) => floor - lengthOf(value, most, PLOT_HEIGHT);
  const middleOf = (index) => left + slot * (index + 0.5);

  const bars = points.flatMap((point, index) =>
    point.bars.map(({ value }, place) => ({
      x: middleOf(index) + pitch * (place - (series.length - 1) / 2) - thickness / 2,
      y: topOf(value),
      width: thickness,
      height: floor - topOf(value),
      fill: SERIES_COLORS[place],
    })),
  );
  const amounts = valuesFit
    ? bars
        .map(({ x, y }, index) => ({
          text: written(values[index]),
          x: x + thickness / 2,
          y: y - GAP,
          anchor: 'middle',
        }))
        .filter((_, index) => values[index] > 0)
    : ticks.map((tick) => ({ text: written(tick), x: left - GAP, y: topOf(tick) + font / 3, anchor: 'end' }));
  const labels = points.map(({ label }) => label);
  const every = Math.ceil((widest(labels, font) + GAP) / slot);
  const names = labels
    .map((text, index) => ({ text, x: middleOf(index), y: floor + line - 4, anchor: 'middle' }))
    .filter(
      ({ text, x }, index) => index % every === 0 && Math.min(x, width - x) >= textWidth(text, font) / 2,
    );

  return {
    height: floor + line,
    bars,
    labels: [...amounts, ...names],
    rules: ticks.map((tick) => ({ x: left, y: topOf(tick), width: width - left, height: 1 })),
    targets: points.map((_, index) => ({ x: left + slot * index, y: 0, width: slot, height: floor + line })),
  };
}

function ranking(chart, width, font) {
  const values = valuesOf(chart);
  const names = chart.points.map(({ label }) => label);
  const amounts = values.map((value) => formatOnChart(chart.kind, value));
  const namesRoom = Math.min(widest(names, font), width / 2);
  const left = namesRoom + GAP;
  const room = width - left - GAP - widest(amounts, font);
  const bars = values.map((value, index) => ({
    x: left,
    y: LYING_ROW * index + (LYING_ROW - LYING_BAR) / 2,
    width: lengthOf(value, Math.max(...values), room),
    height: LYING_BAR,
    fill: SERIES_COLORS[0],
  }));
  const labels = bars.flatMap((bar, index) =>
    [
      { text: shortened(names[index], namesRoom, font), x: 0 },
      { text: amounts[index], x: left + bar.width + GAP },
    ].map((label) => ({ ...label, y: bar.y + font, anchor: 'start' })),
  );
  return { height: LYING_ROW * bars.length, bars, labels, rules: [] };
}

export const hasBars = (chart) => valuesOf(chart).some((value) => value > 0);

/**
 * Where everything goes in a chart that `hasBars`. `bars`, `rules` and a trend's `targets` (one for each
 * point) are boxes; `labels` are `{text, x, y, anchor}`. A ranking has one series.
 */
export const layOutChart = (chart, width, font = CHART_FONT) =>
  (chart.shape === 'trend' ? trend : ranking)(chart, width, font);
