import { amountInWords } from '@bilty/domain/amount-in-words.js';
import { formatMoney } from '@bilty/domain/money.js';
import { PAYMENT_MODES } from '@bilty/domain/statuses.js';
import { css, html } from './markup.js';
import { printedPage } from './page.js';
import { customerParty, facts, parties, printedDay, section, signatory, signatures } from './parts.js';

const styles = css`
  .received {
    font-size: 20pt;
    font-weight: 800;
  }
`;

/** A receipt's page. The second argument is its `frozen` facts, with the `logo` as a data URI. */
export const receiptPage = (receipt, { business, customer, invoiceTotal, balanceAfter, logo }) =>
  printedPage({
    business,
    logo,
    styles,
    title: 'Money receipt',
    number: receipt.number,
    subtitle: printedDay(receipt.date),
    mark: receipt.status === 'cancelled' ? 'CANCELLED' : null,
    body: [
      section('Reason for cancelling', receipt.cancelReason),
      parties(customerParty('Received with thanks from', customer), {
        heading: 'Amount received',
        name: html`<span class="received">${formatMoney(receipt.amount)}</span>`,
        lines: [amountInWords(receipt.amount)],
      }),
      facts([
        ['Against invoice', receipt.invoiceNumber],
        ['Invoice total', formatMoney(invoiceTotal)],
        [
          'Balance after this receipt',
          receipt.status !== 'cancelled' && formatMoney(balanceAfter),
          { wide: true },
        ],
        ['Paid by', PAYMENT_MODES[receipt.mode]],
        ['Reference', receipt.reference, { wide: true }],
      ]),
      section('Note', receipt.mode === 'cheque' && 'Subject to realisation of the cheque.'),
      signatures(signatory(business)),
    ],
  });
