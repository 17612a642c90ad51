import { amountInWords } from '@bilty/domain/amount-in-words.js';
import { formatMoney } from '@bilty/domain/money.js';
import { lineAmount } from '@bilty/domain/totals.js';
import { html } from './markup.js';
import { payTo, section, signatory, signatures, table } from './parts.js';
import { reverseChargeNote } from './sums.js';

const figure = (label) => ({ label, right: true, tight: true });
const COLUMNS = [
  { label: '#', tight: true },
  { label: 'Description' },
  ...['Qty', 'Rate', 'Amount'].map(figure),
];

const sumRow = ([label, paise], kind) =>
  html`<tr class="${kind}">
    <td>${label}</td>
    <td>${formatMoney(paise)}</td>
  </tr>`;

/**
 * What a quotation and an invoice share: lines, sums, words, payment details, terms and signature.
 * `beforeTotal` and `afterTotal` are the rows around the total, each a list of `[label, paise]`.
 */
export function charges(document, business, { beforeTotal, afterTotal = [] }) {
  const rows = document.items.map((item, index) => [
    index + 1,
    item.desc,
    item.qty,
    formatMoney(item.rate),
    formatMoney(lineAmount(item)),
  ]);
  return html`
    ${table({ columns: COLUMNS, rows })}
    <div class="across whole">
      <div>
        ${section('Amount in words', html`<strong>${amountInWords(document.total)}</strong>`)}
        ${document.reverseCharge && section('Reverse charge applies', reverseChargeNote(document))}
        ${payTo(business)}
      </div>
      <div class="block">
        <table class="sums">
          ${beforeTotal.map((row) => sumRow(row))} ${sumRow(['Total', document.total], 'total')}
          ${afterTotal.map((row) => sumRow(row))}
        </table>
      </div>
    </div>
    ${section('Notes', document.notes)} ${section('Terms', business.terms)} ${signatures(signatory(business))}
  `;
}
