import { A4 } from '../constants/paper.js';
import { colors } from '../constants/theme.js';
import { css } from './markup.js';

// Rules and weight carry the design, not fills: most of these pages meet a black-and-white printer.
export const pageStyles = ({ landscape }) => css`
  @page {
    size: A4 ${landscape ? 'landscape' : 'portrait'};
    margin: ${A4.margin}pt;
    /* Filling a margin box also keeps the browser's own date and address off that edge. */
    @top-left {
      content: '';
    }
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font: 8pt sans-serif;
      color: ${colors.label};
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  html {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  body {
    font:
      9.5pt/1.4 Roboto,
      -apple-system,
      'Segoe UI',
      sans-serif;
    color: ${colors.text};
    overflow-wrap: anywhere;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  td,
  th {
    padding: 0;
    text-align: left;
    vertical-align: top;
    font-size: inherit;
  }
  h2,
  dt,
  .label {
    font-size: 7.5pt;
    font-weight: 700;
    letter-spacing: 0.4pt;
    text-transform: uppercase;
    color: ${colors.label};
  }
  h2 {
    margin-bottom: 3pt;
    break-after: avoid;
  }
  .muted {
    color: ${colors.label};
  }
  .block {
    margin-top: 11pt;
  }
  .whole {
    break-inside: avoid;
  }

  .sheet {
    table-layout: fixed;
  }
  .sheet + .sheet {
    break-before: page;
  }
  .letterhead {
    display: flex;
    gap: 12pt;
    padding-bottom: 9pt;
    margin-bottom: 5pt;
    border-bottom: 2pt solid ${colors.primary};
  }
  .letterhead img {
    max-width: 90pt;
    height: 52pt;
    object-fit: contain;
  }
  .issuer {
    flex: 1;
    font-size: 8.5pt;
  }
  .issuer strong {
    display: block;
    font-size: 15pt;
    line-height: 1.2;
    font-weight: 800;
    color: ${colors.primary};
  }
  .heading {
    max-width: 40%;
    text-align: right;
  }
  .heading h1 {
    font-size: 15pt;
    line-height: 1.2;
    font-weight: 800;
    text-transform: uppercase;
  }
  .number {
    font-size: 11pt;
    font-weight: 700;
  }
  .mark {
    display: inline-block;
    margin-top: 2pt;
    padding: 0 6pt;
    border: 1.5pt solid;
    border-radius: 3pt;
    font-weight: 800;
    color: ${colors.danger};
  }
  .watermark {
    position: fixed;
    top: 38%;
    width: 100%;
    text-align: center;
    font-size: 80pt;
    font-weight: 800;
    color: ${colors.danger};
    opacity: 0.1;
    transform: rotate(-28deg);
    white-space: nowrap;
  }

  .across {
    display: flex;
    gap: 12pt;
  }
  .across > * {
    flex: 1;
    min-width: 0;
  }
  .party,
  .facts {
    padding: 8pt 10pt;
    border: 0.75pt solid ${colors.outline};
    border-radius: 5pt;
  }
  .party strong {
    display: block;
    font-size: 11pt;
  }
  .facts {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: 7pt 12pt;
  }
  .facts dd {
    font-weight: 600;
  }
  .facts .wide {
    grid-column: span 2;
  }

  .rows th,
  .rows td {
    padding: 4.5pt 6pt;
    border-bottom: 0.5pt solid ${colors.outline};
  }
  .rows th {
    font-size: 8.5pt;
    background: ${colors.page};
    border-bottom: 1pt solid ${colors.primary};
    overflow-wrap: normal;
  }
  .rows tr {
    break-inside: avoid;
  }
  .rows .right {
    padding-left: 14pt;
    text-align: right;
  }
  .rows td.right,
  .rows .tight {
    white-space: nowrap;
  }
  .rows .tight {
    width: 1%;
  }
  .rows .total td {
    font-weight: 800;
    border-top: 1pt solid ${colors.primary};
    border-bottom: 0;
  }

  .sums td {
    padding: 2.5pt 6pt;
  }
  .sums td + td {
    text-align: right;
    white-space: nowrap;
  }
  .sums .total td {
    padding: 5pt 6pt;
    font-size: 12pt;
    font-weight: 800;
    border-top: 1pt solid ${colors.primary};
    background: ${colors.page};
  }

  .signatures {
    break-before: avoid;
    display: flex;
    justify-content: flex-end;
    align-items: flex-end;
    gap: 24pt;
  }
  .signatures > div {
    flex: 0 1 190pt;
    min-width: 0;
    text-align: center;
    font-size: 8.5pt;
  }
  .ink {
    height: 46pt;
    margin-bottom: 3pt;
    border-bottom: 0.75pt solid ${colors.label};
  }
  .ink img {
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
`;
