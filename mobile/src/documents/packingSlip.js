import { dayOf } from '@bilty/domain/days.js';
import { packedCounts } from '@bilty/domain/job-documents.js';
import { printedPage } from './page.js';
import {
  customerParty,
  facts,
  joined,
  moveParty,
  parties,
  printedDay,
  signatory,
  signatures,
  table,
} from './parts.js';

const COLUMNS = [
  { label: 'Box', tight: true },
  { label: 'Contents' },
  { label: 'Room' },
  { label: 'Qty', right: true, tight: true },
  { label: 'Condition' },
  { label: 'Received', tight: true },
];

/** A packing slip's page, with an empty column to tick at delivery. */
export function packingSlipPage(slip, { business, customer, move, logo }) {
  const { boxes, pieces } = packedCounts(slip.items);
  return printedPage({
    business,
    logo,
    title: 'Packing slip',
    name: joined(['Packing slip', customer.name], ' '),
    subtitle: printedDay(dayOf(slip.createdAt)),
    body: [
      parties(customerParty('Customer', customer), moveParty(move)),
      facts([
        ['Boxes', boxes],
        ['Items', pieces],
        ['Pickup date', printedDay(move.pickupDate)],
      ]),
      table({
        columns: COLUMNS,
        rows: slip.items.map((item) => [
          item.boxNo,
          item.contents,
          item.room,
          item.qty,
          item.condition,
          null,
        ]),
      }),
      signatures({ below: 'Customer, at pickup' }, { below: 'Customer, at delivery' }, signatory(business)),
    ],
  });
}
