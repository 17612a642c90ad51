import { frozenBilty, frozenInvoice, frozenQuotation } from '@bilty/domain/frozen.js';
import { derivedFields } from '@bilty/domain/new-records.js';
import { RESOURCES } from '@bilty/domain/resources.js';
import { previewPdf, sharePdf } from '../device/print';
import { mediaDataUri, send } from '../services/online';
import { fetchRecord } from '../services/reads';
import { currentAccount } from '../services/runtime';
import { biltyPage } from './bilty.js';
import { carReportPage } from './carReport.js';
import { invoicePage } from './invoice.js';
import { packingSlipPage } from './packingSlip.js';
import { quotationPage } from './quotation.js';
import { receiptPage } from './receipt.js';

const PAGES = {
  quotations: quotationPage,
  bilties: biltyPage,
  invoices: invoicePage,
  receipts: receiptPage,
  packingSlips: packingSlipPage,
  carReports: carReportPage,
};

/** With no signal, a page that lacks a detail serves better than no page. */
const offlineGives = (standIn) => (error) => (error.temporary ? standIn : Promise.reject(error));

/** A business's logo as a data URI for `printedPage`; null when it has none or it is out of reach. */
export const logoOf = async ({ logoKey }) =>
  logoKey ? mediaDataUri(logoKey).catch(offlineGives(null)) : null;

async function issuedBilties(jobId) {
  const query = { jobId, status: 'issued' };
  const { items } = await send('GET', RESOURCES.bilties.path, query).catch(offlineGives({ items: [] }));
  return items.reverse();
}

/** What an issued document would have frozen, as it stands now. */
async function currentFacts(resource, { enquiryId, jobId }) {
  const move = await (jobId ? fetchRecord('jobs', jobId) : fetchRecord('enquiries', enquiryId));
  const known = { name: move.customerName, phone: move.customerPhone };
  const business = currentAccount().view.business();
  const customer = await fetchRecord('customers', move.customerId).catch(offlineGives(known));
  if (resource === 'quotations') return frozenQuotation({ business, customer, enquiry: move });
  const ofJob = { business, customer, job: move };
  return resource === 'invoices'
    ? frozenInvoice({ ...ofJob, bilties: await issuedBilties(jobId) })
    : frozenBilty(ofJob);
}

async function pageFor(resource, given) {
  // Lists and the working set leave out what was frozen.
  const record = given.number && !given.frozen ? await fetchRecord(resource, given.id) : given;
  const facts = record.frozen ?? (await currentFacts(resource, record));
  const [logo, signature, ...photos] = await Promise.all([
    logoOf(facts.business),
    record.signatureKey && mediaDataUri(record.signatureKey),
    ...(record.photoKeys ?? []).map((key) => mediaDataUri(key)),
  ]);
  const totals = record.frozen ? {} : derivedFields(resource, record, facts.business);
  return PAGES[resource]({ ...record, ...totals }, { ...facts, logo, signature, photos });
}

/**
 * Shows a record of `quotations`, `bilties`, `invoices`, `receipts`, `packingSlips` or `carReports` as its
 * PDF. A draft is marked DRAFT and need not be saved: `newRecord` of a form's values will do.
 * Rejects with a message fit to show.
 */
export const previewDocument = async (resource, record) => previewPdf(await pageFor(resource, record));

/** As `previewDocument`, but opens the share sheet. It does not issue: pass what `issueDocument` gave. */
export const shareDocument = async (resource, record) => sharePdf(await pageFor(resource, record));
