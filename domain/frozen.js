/** What issuing freezes onto a document. A draft's preview builds the same from current records. */

const pick = (record, names) =>
  Object.fromEntries(names.split(' ').map((name) => [name, record?.[name] ?? null]));

export const frozenParties = (business, customer) => ({
  business: pick(business, 'name gstin stateCode address phone logoKey bankDetails upiId terms'),
  customer: pick(customer, 'name phone email address stateCode gstin'),
});

export const frozenQuotation = ({ business, customer, enquiry }) => ({
  ...frozenParties(business, customer),
  move: pick(enquiry, 'fromCity toCity moveDate goodsType hasVehicle pickupAddress dropAddress'),
});

export const frozenBilty = ({ business, customer, job }) => ({
  ...frozenParties(business, customer),
  move: pick(job, 'fromCity toCity pickupDate pickupAddress dropAddress'),
});

export const frozenInvoice = ({ bilties, ...records }) => ({
  ...frozenBilty(records),
  bilties: bilties
    .filter((bilty) => bilty.number)
    .map((bilty) => pick(bilty, 'number vehicleNo fromCity toCity weightKg')),
});

/** `invoice` is as it stands after this receipt. */
export const frozenReceipt = ({ business, customer, invoice }) => ({
  ...frozenParties(business, customer),
  invoiceTotal: invoice.total,
  balanceAfter: invoice.balance,
});
