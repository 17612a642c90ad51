import { dayOf, formatDay, formatTime } from '@bilty/domain/days.js';
import { describeChange, formatCell, isNumeric } from '@bilty/domain/reports/cells.js';
import { CHART_FONT, hasBars, layOutChart, SERIES_COLORS } from '../components/chartLayout.js';
import { colors } from '../constants/theme.js';
import { css, html } from './markup.js';
import { printedPage } from './page.js';
import { facts, joined, section, table } from './parts.js';

const CHART_WIDTH = 700;
const CHART_ROW = 22;
const MANY_COLUMNS = 8;
const TOO_MANY_COLUMNS = 11;

const styles = css`
  svg {
    display: block;
    width: 100%;
  }
  dd small {
    display: block;
    font-weight: 400;
  }
  .rows.block {
    margin-top: 0;
  }
  .rows td {
    overflow-wrap: break-word;
  }
  .dense .rows th,
  .dense .rows td {
    padding: 3pt 2.5pt;
    font-size: 7.5pt;
  }
  .densest .rows th,
  .densest .rows td {
    padding: 3pt 1.5pt;
    font-size: 5.5pt;
  }
`;

function drawing(chart) {
  const { height, bars, labels, rules } = layOutChart(chart, CHART_WIDTH, CHART_ROW);
  const box = ({ x, y, width, height: tall, fill = colors.outline }) =>
    html`<rect x="${x}" y="${y}" width="${width}" height="${tall}" fill="${fill}" />`;
  const label = ({ text, x, y, anchor }) =>
    html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
  const key = (name, place) => html`<span style="color: ${SERIES_COLORS[place]}">■</span> ${name} `;
  return html`<div class="block whole">
    <h2>${chart.title}</h2>
    ${chart.series.length > 1 && chart.series.map(key)}
    <svg viewBox="0 0 ${CHART_WIDTH} ${height}" font-size="${CHART_FONT}" fill="${colors.label}">
      ${[...rules, ...bars].map(box)} ${labels.map(label)}
    </svg>
  </div>`;
}

function printedTable({ title, columns, rows, totals }) {
  if (rows.length === 0) return section(title, 'Nothing in this range.');
  const cellsOf = (row) => columns.map(({ key, kind }) => formatCell(kind, row[key], { exact: true }));
  const density = joined(
    [columns.length >= MANY_COLUMNS && 'dense', columns.length > TOO_MANY_COLUMNS && 'densest'],
    ' ',
  );
  return section(
    title,
    html`<div class="${density}">
      ${table({
        columns: columns.map(({ key, label, kind }) => ({
          label,
          right: isNumeric(kind),
          tight: kind === 'day' || key === 'number',
        })),
        rows: rows.map(cellsOf),
        total: Object.keys(totals).length > 0 && ['Total', ...cellsOf(totals).slice(1)],
      })}
    </div>`,
  );
}

const figureFact = (figure) => [
  figure.label,
  html`${formatCell(figure.kind, figure.value)}<small>${describeChange(figure)?.text}</small>`,
];

/** The name of a report's file, without its ending. */
export const reportName = ({ title, range }) => `${title} ${range.label}`;

/** A report's answer, holding all of its rows, as a page. */
export function reportPage(report, { business, logo }) {
  const { title, range, asOf, narrowedTo, figures, chart, tables, counted } = report;
  return printedPage({
    business,
    logo,
    title,
    styles,
    name: reportName(report),
    number: range.label,
    subtitle: `As of ${formatDay(dayOf(asOf))}, ${formatTime(asOf)}`,
    body: [
      narrowedTo.length > 0 && html`<p class="block number">${joined(narrowedTo)}</p>`,
      facts(figures.map(figureFact)),
      chart && hasBars(chart) && drawing(chart),
      [{ ...report, title: report.tableTitle }, ...tables].map(printedTable),
      section('How it is counted', counted),
    ],
  });
}
