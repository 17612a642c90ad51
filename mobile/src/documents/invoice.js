import { routeLabel } from '../components/words.js';
import { charges } from './charges.js';
import { printedPage } from './page.js';
import {
  customerParty,
  draftMark,
  facts,
  moveParty,
  parties,
  printedDay,
  printedState,
  printedWeight,
  section,
} from './parts.js';
import { invoiceSums } from './sums.js';

const paymentRows = ({ paid, balance }) =>
  paid > 0
    ? [
        ['Received', paid],
        ['Balance due', balance],
      ]
    : [];

const biltyFacts = (bilty) => [
  ['Bilty', bilty.number],
  ['Vehicle', bilty.vehicleNo ?? '–'],
  ['Route', routeLabel(bilty) ?? '–'],
  ['Weight', printedWeight(bilty.weightKg) ?? '–'],
];

/** An invoice's page. The second argument is its `frozen` facts, with the `logo` as a data URI. */
export const invoicePage = (invoice, { business, customer, move, bilties, logo }) =>
  printedPage({
    business,
    logo,
    title: business.gstin ? 'Tax invoice' : 'Invoice',
    number: invoice.number,
    subtitle: printedDay(invoice.issuedDay),
    mark: invoice.status === 'void' ? 'VOID' : draftMark(invoice),
    body: [
      section('Reason for voiding', invoice.voidReason),
      parties(customerParty('Bill to', customer), moveParty(move)),
      facts([
        ['Due date', printedDay(invoice.dueDate) ?? 'On issue'],
        ['Place of supply', printedState(invoice.placeOfSupply) ?? 'Not set'],
        ['SAC', invoice.sac],
        ['Reverse charge', invoice.reverseCharge ? 'Yes' : 'No'],
        ...bilties.flatMap(biltyFacts),
      ]),
      charges(invoice, business, {
        beforeTotal: invoiceSums(invoice, business),
        afterTotal: paymentRows(invoice),
      }),
    ],
  });
