import { dayOf, formatDay, formatTime } from '@bilty/domain/days.js';
import { formatOdometer, formatStamp } from '@bilty/domain/job-documents.js';
import { DAMAGE_KINDS, FUEL_LEVELS } from '@bilty/domain/statuses.js';
import { colors } from '../constants/theme.js';
import { css, html } from './markup.js';
import { printedPage } from './page.js';
import { customerParty, facts, joined, moveParty, parties, signatory, signatures, table } from './parts.js';

const COLUMNS = [{ label: 'Panel' }, { label: 'Damage' }, { label: 'Note' }];
const PHOTOS_ACROSS = 3;

const styles = css`
  .photos {
    display: grid;
    grid-template-columns: repeat(${PHOTOS_ACROSS}, 1fr);
    gap: 8pt;
    padding-top: 8pt;
  }
  .photos img {
    display: block;
    width: 100%;
    height: 128pt;
    object-fit: contain;
    background: ${colors.page};
  }
  .ink {
    height: 72pt;
  }
  .rows td {
    padding-top: 3pt;
    padding-bottom: 3pt;
  }
`;

const damageRow = ({ panel, kind, note }) =>
  kind === 'none'
    ? [panel, html`<span class="muted">${DAMAGE_KINDS.none}</span>`, note]
    : [html`<strong>${panel}</strong>`, html`<strong>${DAMAGE_KINDS[kind]}</strong>`, note];

// One grid a row, since a page may break between blocks but not reliably inside a grid.
function photoRows(photos) {
  const figures = photos.map(
    (photo, index) => html`
      <figure>
        <img src="${photo}" alt="" />
        <figcaption class="label">Photo ${index + 1} of ${photos.length}</figcaption>
      </figure>
    `,
  );
  return Array.from(
    { length: Math.ceil(figures.length / PHOTOS_ACROSS) },
    (_, row) =>
      html`<div class="photos whole">${figures.slice(row * PHOTOS_ACROSS, (row + 1) * PHOTOS_ACROSS)}</div>`,
  );
}

/** A car condition report's page. `photos`, `signature` and `logo` are data URIs. */
export const carReportPage = (report, { business, customer, move, logo, photos, signature }) =>
  printedPage({
    business,
    logo,
    styles,
    title: 'Car condition report',
    name: joined(['Car report', report.regNo], ' '),
    number: report.regNo,
    subtitle: `${formatDay(dayOf(report.at))}, ${formatTime(report.at)}`,
    body: [
      parties(customerParty('Customer', customer), moveParty(move)),
      facts([
        ['Make and model', report.make],
        ['Registration', report.regNo],
        ['Odometer', formatOdometer(report)],
        ['Fuel', FUEL_LEVELS[report.fuel]],
        ['Location stamp', formatStamp(report), { wide: true }],
      ]),
      report.damages.length > 0 && table({ columns: COLUMNS, rows: report.damages.map(damageRow) }),
      photoRows(photos),
      signatures(
        { image: signature, below: signature ? joined(['Signed', report.signedBy], ' by ') : 'Customer' },
        signatory(business),
      ),
    ],
  });
