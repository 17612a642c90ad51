import { amountInWords } from '@bilty/domain/amount-in-words.js';
import { formatMoney } from '@bilty/domain/money.js';
import { formatPhone } from '@bilty/domain/phone.js';
import { PAY_BASES } from '@bilty/domain/statuses.js';
import { css, html } from './markup.js';
import { printedPage } from './page.js';
import {
  draftMark,
  facts,
  ifGiven,
  parties,
  printedDay,
  printedWeight,
  section,
  signatory,
  signatures,
  table,
} from './parts.js';

const COPIES = ['Consignor copy', 'Consignee copy', 'Driver copy'];

const GOODS_COLUMNS = [
  { label: 'Goods (said to contain)' },
  ...['Packages', 'Weight', 'Declared value'].map((label) => ({ label, right: true })),
];

// What a checkpost looks for first is set large.
const styles = css`
  .glance .facts dd {
    font-size: 13pt;
    font-weight: 800;
    line-height: 1.25;
  }
  .glance .facts {
    grid-template-columns: repeat(3, 1fr);
  }
`;

const atAGlance = (entries) => html`<div class="glance">${facts(entries)}</div>`;

/** The first line typed for a party is its name. */
function party(heading, typed) {
  const [name, ...lines] = (typed ?? '').split('\n');
  return { heading, name, lines };
}

/** A bilty's three copies. The second argument is its `frozen` facts, with the `logo` as a data URI. */
export function biltyPage(bilty, { business, move, logo }) {
  const goods = [
    bilty.goods,
    bilty.packages,
    printedWeight(bilty.weightKg),
    ifGiven(bilty.declaredValue, formatMoney),
  ];
  return printedPage({
    business,
    logo,
    styles,
    title: 'Consignment note',
    name: bilty.number ?? 'Bilty DRAFT',
    number: bilty.number,
    subtitle: printedDay(bilty.issuedDay),
    mark: draftMark(bilty),
    copies: COPIES,
    body: [
      atAGlance([
        ['From', bilty.fromCity ?? '–'],
        ['To', bilty.toCity ?? '–'],
        ['Vehicle number', bilty.vehicleNo ?? '–'],
      ]),
      parties(party('Consignor', bilty.consignor), party('Consignee', bilty.consignee)),
      facts([
        ['Driver', bilty.driverName],
        ["Driver's phone", formatPhone(bilty.driverPhone)],
        ['Pickup date', printedDay(move.pickupDate)],
        ['E-way bill', bilty.ewayBillNo],
      ]),
      table({ columns: GOODS_COLUMNS, rows: [goods.map((cell) => cell ?? '–')] }),
      atAGlance([
        ['Freight', ifGiven(bilty.freight, formatMoney)],
        ['Payment', PAY_BASES[bilty.payBasis]],
      ]),
      section('Freight in words', ifGiven(bilty.freight, amountInWords)),
      section('Remarks', bilty.remarks),
      section('Terms', business.terms),
      signatures({ below: 'Consignor' }, { below: 'Received by consignee, with date' }, signatory(business)),
    ],
  });
}
