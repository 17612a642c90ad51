import { dayOf, formatDay, formatTime } from '@bilty/domain/days.js';
import { describeChange, formatCell, isNumeric } from '@bilty/domain/reports/cells.js';
import { CHART_FONT, hasBars, layOutChart, SERIES_COLORS } from '../components/chartLayout.js';
import { colors } from '../constants/theme.js';
import { css, html } from './markup.js';
import { printedPage } from './page.js';
import { facts, joined, payTo, section, table } from './parts.js';

const CHART_WIDTHS = { portrait: 760, landscape: 1120 };
const MOST_PORTRAIT_COLUMNS = 8;
const MANY_COLUMNS = 12;
/** Past this, the main table would push the summaries off the first pages, so it follows them. */
const LONG_TABLE = 20;
const LONG_WORD = /\S{16}/;
const UNBROKEN = ['number', 'customerGstin', 'vehicleNo', 'invoiceNumber'];

const styles = css`
  svg {
    display: block;
    width: 100%;
  }
  .facts dd {
    font-size: 12pt;
  }
  dd small {
    display: block;
    font-size: 8pt;
    font-weight: 400;
  }
  .rows.block {
    margin-top: 0;
  }
  .rows th,
  .rows td {
    padding: 3pt 4pt;
    font-size: 8.5pt;
    overflow-wrap: break-word;
  }
  .long {
    overflow-wrap: anywhere;
  }
  .rows .right {
    padding-left: 6pt;
  }
  .rows .right + :not(.right) {
    padding-left: 10pt;
  }
  .dense .rows :is(th, td) {
    padding-inline: 2.5pt;
    font-size: 7.5pt;
  }
`;

function drawing(chart, chartWidth) {
  const { height, bars, labels, rules } = layOutChart(chart, chartWidth);
  const box = ({ x, y, width, height: tall, fill = colors.outline }) =>
    html`<rect x="${x}" y="${y}" width="${width}" height="${tall}" fill="${fill}" />`;
  const label = ({ text, x, y, anchor }) =>
    html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
  const key = (name, place) => html`<span style="color: ${SERIES_COLORS[place]}">■</span> ${name} `;
  return html`<div class="block whole">
    <h2>${chart.title}</h2>
    ${chart.series.length > 1 && chart.series.map(key)}
    <svg viewBox="0 0 ${chartWidth} ${height}" font-size="${CHART_FONT}" fill="${colors.label}">
      ${[...rules, ...bars].map(box)} ${labels.map(label)}
    </svg>
  </div>`;
}

/** Words stay whole, except one so long that it would push the last columns off the page. */
function printedCell({ key, kind }, row) {
  const text = formatCell(kind, row[key], { exact: true });
  return kind === 'text' && LONG_WORD.test(text) ? html`<span class="long">${text}</span>` : text;
}

function printedTable({ title, columns, rows, totals }) {
  if (rows.length === 0) return section(title, 'Nothing in this range.');
  const cellsOf = (row) => columns.map((column) => printedCell(column, row));
  const content = table({
    columns: columns.map(({ key, label, kind }) => ({
      label,
      right: isNumeric(kind),
      tight: kind === 'day' || UNBROKEN.includes(key),
    })),
    rows: rows.map(cellsOf),
    total: columns.some(({ key }) => key in totals) && ['Total', ...cellsOf(totals).slice(1)],
  });
  const classes = [columns.length >= MANY_COLUMNS && 'dense', rows.length <= LONG_TABLE && 'whole'];
  return html`<div class="${joined(classes, ' ')}">${section(title, content)}</div>`;
}

const figureFact = (figure) => [
  figure.label,
  html`${formatCell(figure.kind, figure.value)}<small>${describeChange(figure)?.text}</small>
    <small>${figure.note}</small>`,
];

/** The name of a report's file, without its ending. `summary` is one of its `tables`. */
export function reportName({ title, narrowedTo, range }, summary) {
  const subjects = narrowedTo.map((filter) => filter.replace(/^.*?: /, ''));
  return joined([title, summary?.title, ...subjects, range.label], ' ');
}

/** A report's answer, holding all of its rows, as a page. */
export function reportPage(report, { business, logo }) {
  const { type, title, range, asOf, narrowedTo, figures, chart, tables, totals, counted } = report;
  const main = { ...report, title: report.tableTitle };
  const landscape = main.columns.length > MOST_PORTRAIT_COLUMNS;
  return printedPage({
    business,
    logo,
    title,
    styles,
    landscape,
    name: reportName(report),
    number: range.label,
    subtitle: `As of ${formatDay(dayOf(asOf))}, ${formatTime(asOf)}`,
    body: [
      narrowedTo.length > 0 && html`<p class="block number">${joined(narrowedTo)}</p>`,
      facts(figures.map(figureFact)),
      chart && hasBars(chart) && drawing(chart, CHART_WIDTHS[landscape ? 'landscape' : 'portrait']),
      (main.rows.length > LONG_TABLE ? [...tables, main] : [main, ...tables]).map(printedTable),
      type === 'statement' && totals.balance > 0 && payTo(business),
      section('How it is counted', counted),
    ],
  });
}
