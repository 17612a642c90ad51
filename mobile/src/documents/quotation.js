import { charges } from './charges.js';
import { printedPage } from './page.js';
import { customerParty, draftMark, facts, joined, moveParty, parties, printedDay } from './parts.js';
import { quotationSums } from './sums.js';

/** A quotation's page. The second argument is its `frozen` facts, with the `logo` as a data URI. */
export const quotationPage = (quotation, { business, customer, move, logo }) =>
  printedPage({
    business,
    logo,
    title: 'Quotation',
    number: quotation.number,
    subtitle: printedDay(quotation.issuedDay),
    mark: quotation.status === 'replaced' ? 'REPLACED' : draftMark(quotation),
    body: [
      parties(customerParty('Quotation for', customer), moveParty(move)),
      facts([
        ['Valid until', printedDay(quotation.validUntil)],
        ['Move date', printedDay(move.moveDate)],
        ['Goods', joined([move.goodsType, move.hasVehicle && 'Vehicle'], ' + '), { wide: true }],
      ]),
      charges(quotation, business, { beforeTotal: quotationSums(quotation) }),
    ],
  });
