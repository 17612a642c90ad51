import { formatDay } from '@bilty/domain/days.js';
import { formatPhone } from '@bilty/domain/phone.js';
import { stateFor } from '@bilty/domain/states.js';
import { routeLabel } from '../components/words.js';
import { html } from './markup.js';

const isGiven = (value) => Boolean(value) || value === 0;

/** The texts that are there, on one line. */
export const joined = (texts, separator = ' · ') => texts.filter(Boolean).join(separator);

/** `format(value)`, or null for a value that was left empty. */
export const ifGiven = (value, format) => (isGiven(value) ? format(value) : null);

/** "18 Jan 2027", or null for no day. */
export const printedDay = (day) => ifGiven(day, formatDay);

/** "Maharashtra (27)", or null for no state. */
export const printedState = (code) => ifGiven(stateFor(code), (state) => `${state.name} (${state.code})`);

/** Text or markup under a small heading; nothing at all when there is none. */
export const section = (heading, content) =>
  isGiven(content) &&
  html`<section class="block">
    <h2>${heading}</h2>
    ${content}
  </section>`;

/** Where a customer sends money. */
export const payTo = ({ bankDetails, upiId }) =>
  section('Pay to', joined([bankDetails, upiId && `UPI: ${upiId}`], '\n'));

/** A box of `[label, value, {wide}?]`, four to a row. Facts without a value are left out. */
export function facts(entries) {
  const known = entries.filter(([, value]) => isGiven(value));
  const fact = ([label, value, { wide } = {}]) =>
    html`<div class="${wide && 'wide'}">
      <dt>${label}</dt>
      <dd>${value}</dd>
    </div>`;
  return known.length > 0 && html`<dl class="facts block whole">${known.map(fact)}</dl>`;
}

/** Boxes side by side, each `{heading, name?, lines}`. Empty lines are left out. */
export function parties(...boxes) {
  const box = ({ heading, name, lines }) => html`
    <div class="party">
      <h2>${heading}</h2>
      <strong>${name}</strong>
      ${lines.filter(Boolean).map((line) => html`<div>${line}</div>`)}
    </div>
  `;
  return html`<div class="across block whole">${boxes.map(box)}</div>`;
}

/** A customer as one of `parties`. */
export const customerParty = (heading, customer) => ({
  heading,
  name: customer.name,
  lines: [
    customer.address,
    joined([customer.phone && `Phone ${formatPhone(customer.phone)}`, customer.email]),
    customer.gstin && `GSTIN ${customer.gstin}`,
    ifGiven(printedState(customer.stateCode), (state) => `State: ${state}`),
  ],
});

/** A move's two ends as one of `parties`. */
export const moveParty = (move) => ({
  heading: 'Move',
  name: routeLabel(move),
  lines: [
    move.pickupAddress && `Pickup: ${move.pickupAddress}`,
    move.dropAddress && `Drop: ${move.dropAddress}`,
  ],
});

/**
 * A table whose head repeats on each page and whose rows never split. A column is `{label, right?,
 * tight?}`: `right` for figures, `tight` for no wider than its text. `rows` and `total` are arrays of cells.
 */
export function table({ columns, rows, total }) {
  const classes = columns.map(({ right, tight }) => joined([right && 'right', tight && 'tight'], ' '));
  const cells = (row) => row.map((cell, index) => html`<td class="${classes[index]}">${cell}</td>`);
  return html`
    <table class="rows block">
      <thead>
        <tr>
          ${columns.map(({ label }, index) => html`<th class="${classes[index]}">${label}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (row) =>
            html`<tr>
              ${cells(row)}
            </tr>`,
        )}
        ${
          total &&
          html`<tr class="total">
            ${cells(total)}
          </tr>`
        }
      </tbody>
    </table>
  `;
}

/** Lines to sign on, each `{above?, below, image?}`; `image` is a signature already given. */
export function signatures(...lines) {
  const line = ({ above, below, image }) => html`
    <div>
      <strong>${above}</strong>
      <div class="ink">${image && html`<img src="${image}" alt="Signature" />`}</div>
      ${below}
    </div>
  `;
  return html`<div class="signatures block whole">${lines.map(line)}</div>`;
}

/** The business's own line among `signatures`. */
export const signatory = (business) => ({ above: `For ${business.name}`, below: 'Authorised signatory' });

/** "DRAFT" until a document has its number. */
export const draftMark = (record) => (record.number ? null : 'DRAFT');

/** "1250.5 kg", or null for no weight. */
export const printedWeight = (kg) => ifGiven(kg, (weight) => `${weight} kg`);
