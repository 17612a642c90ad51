import { formatOnChart } from '@bilty/domain/reports/cells.js';
import { colors, type } from '../constants/theme.js';

export const CHART_FONT = type.small.fontSize;
export const SERIES_COLORS = [colors.primary, colors.accent, colors.muted];

// SVG cannot measure text before drawing it, so room is kept for a generous letter.
const LETTER = CHART_FONT * 0.6;
const LINE = 20;
const GAP = 6;
const PLOT_HEIGHT = 120;
const WIDEST_BAR = 44;
const LYING_BAR = 16;

const textWidth = (text) => text.length * LETTER;

const widest = (texts) => Math.max(0, ...texts.map(textWidth));
const valuesOf = (points) => points.flatMap(({ bars }) => bars.map(({ value }) => value));

/** A small amount keeps a sliver, so that it does not read as nothing. */
const lengthOf = (value, most, room) => (value > 0 ? Math.max((value / most) * room, 2) : 0);

function shortened(text, room) {
  if (textWidth(text) <= room) return text;
  const letters = Array.from(text).slice(0, Math.floor(room / LETTER) - 1);
  return `${letters.join('')}…`;
}

/** A top for the axis whose half is a round number too. */
function roundTop(most) {
  const unit = Math.ceil(10 ** Math.floor(Math.log10(Math.max(most / 2, 1))) / 2);
  return Math.ceil(most / 2 / unit) * unit * 2;
}

function trend({ kind, series, points }, width) {
  const values = valuesOf(points);
  const written = (value) => formatOnChart(kind, value);
  const valuesFit = widest(values.map(written)) + 4 <= width / values.length;
  const most = valuesFit ? Math.max(...values) : roundTop(Math.max(...values));
  const ticks = valuesFit ? [0] : [0, most / 2, most];
  const left = valuesFit ? 0 : widest(ticks.map(written)) + GAP;
  const slot = (width - left) / points.length;
  const pitch = Math.min((slot * (valuesFit ? 1 : 0.8)) / series.length, WIDEST_BAR * 1.5);
  const thickness = Math.min(pitch * 0.85, WIDEST_BAR);
  const floor = LINE + PLOT_HEIGHT;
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
    ? bars.map(({ x, y }, index) => ({
        text: written(values[index]),
        x: x + thickness / 2,
        y: y - GAP,
        anchor: 'middle',
      }))
    : ticks.map((tick) => ({ text: written(tick), x: left - GAP, y: topOf(tick) + 4, anchor: 'end' }));
  const every = Math.ceil((widest(points.map(({ label }) => label)) + GAP) / slot);
  const names = points
    .map(({ label }, index) => ({ text: label, x: middleOf(index), y: floor + LINE - 4, anchor: 'middle' }))
    .filter(({ text, x }, index) => index % every === 0 && Math.min(x, width - x) >= textWidth(text) / 2);

  return {
    height: floor + LINE,
    bars,
    labels: [...amounts, ...names],
    rules: ticks.map((tick) => ({ x: left, y: topOf(tick), width: width - left, height: 1 })),
    targets: points.map((_, index) => ({ x: left + slot * index, y: 0, width: slot, height: floor + LINE })),
  };
}

function ranking({ kind, series, points }, width, rowHeight) {
  const values = valuesOf(points);
  const most = Math.max(...values);
  const namesRoom = Math.min(widest(points.map(({ label }) => label)), width / 2);
  const left = namesRoom + GAP;
  const room = width - left - GAP - widest(values.map((value) => formatOnChart(kind, value)));
  const slot = Math.max(rowHeight, LYING_BAR * series.length + GAP);
  const middleOf = (index) => slot * (index + 0.5);

  const bars = points.flatMap((point, index) =>
    point.bars.map(({ value }, place) => ({
      x: left,
      y: middleOf(index) + LYING_BAR * (place - series.length / 2),
      width: lengthOf(value, most, room),
      height: LYING_BAR - 1,
      fill: SERIES_COLORS[place],
    })),
  );
  const amounts = bars.map((bar, index) => ({
    text: formatOnChart(kind, values[index]),
    x: left + bar.width + GAP,
    y: bar.y + CHART_FONT,
    anchor: 'start',
  }));
  const names = points.map(({ label }, index) => ({
    text: shortened(label, namesRoom),
    x: 0,
    y: middleOf(index) + 4,
    anchor: 'start',
  }));

  return {
    height: slot * points.length,
    bars,
    labels: [...amounts, ...names],
    rules: [],
    targets: points.map((_, index) => ({ x: 0, y: slot * index, width, height: slot })),
  };
}

export const hasBars = (chart) => valuesOf(chart.points).some((value) => value > 0);

/**
 * Where everything goes in a chart that `hasBars`, for the screen and the PDF alike. `bars`, `rules` and
 * `targets` (one for each point) are boxes; `labels` are `{text, x, y, anchor}`.
 */
export const layOutChart = (chart, width, rowHeight) =>
  chart.shape === 'trend' ? trend(chart, width) : ranking(chart, width, rowHeight);
