/**
 * Made-up records, each created through the API with whatever it needs before it. Pass the parent's
 * id among the fields to use an existing one.
 */

const LINES = [
  { desc: 'Packing', qty: 2, rate: 100_000 },
  { desc: 'Loading', qty: 1, rate: 50_000 },
];

/** These lines and this discount total ₹2,360 at 18%. */
const PRICED = { items: LINES, discount: 50_000, taxPct: 18 };

export const addCustomer = (api, fields) =>
  api.add('/customers', { name: 'Kavita Nair', phone: '9000000201', stateCode: '27', ...fields });

export const addEnquiry = async (api, fields = {}) =>
  api.add('/enquiries', {
    customerId: fields.customerId ?? (await addCustomer(api)).id,
    fromCity: 'Pune',
    toCity: 'Bengaluru',
    goodsType: '2 BHK',
    source: 'Justdial',
    ...fields,
  });

export const draftQuotation = async (api, fields = {}) =>
  api.add('/quotations', { enquiryId: fields.enquiryId ?? (await addEnquiry(api)).id, ...PRICED, ...fields });

export const issue = (api, type, { id }) => api.post(`/documents/${type}/issue`, { id });

export const sendQuotation = async (api, fields) =>
  issue(api, 'quotation', await draftQuotation(api, fields));

/** A job booked by accepting a quotation. */
export const winJob = async (api, fields) =>
  api.post(`/quotations/${(await sendQuotation(api, fields)).id}/accept`, {});

/** A job made directly. */
export const addJob = async (api, fields = {}) =>
  api.add('/jobs', {
    customerId: fields.customerId ?? (await addCustomer(api)).id,
    fromCity: 'Pune',
    toCity: 'Bengaluru',
    ...fields,
  });

const onJob = async (api, fields) => ({ jobId: fields?.jobId ?? (await addJob(api)).id, ...fields });

export const draftBilty = async (api, fields) =>
  api.add('/bilties', {
    vehicleNo: 'MH 12 AB 1234',
    driverPhone: '9000000301',
    freight: 150_000,
    ...(await onJob(api, fields)),
  });

export const issueBilty = async (api, fields) => issue(api, 'bilty', await draftBilty(api, fields));

export const draftInvoice = async (api, fields) =>
  api.add('/invoices', { ...PRICED, ...(await onJob(api, fields)) });

export const issueInvoice = async (api, fields) => issue(api, 'invoice', await draftInvoice(api, fields));

export const issueReceipt = (api, invoice, amount, fields) =>
  api.add('/documents/receipt/issue', { invoiceId: invoice.id, amount, mode: 'upi', ...fields });
