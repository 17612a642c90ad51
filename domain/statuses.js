/** Labels and allowed moves. `tone` names a colour of the app's theme. */

export const ENQUIRY_STATUSES = {
  new: { label: 'New', tone: 'blue' },
  surveyed: { label: 'Surveyed', tone: 'amber' },
  quoted: { label: 'Quoted', tone: 'purple' },
  won: { label: 'Won', tone: 'green' },
  lost: { label: 'Lost', tone: 'red' },
};

export const OPEN_STATUSES = ['new', 'surveyed', 'quoted'];

export const isOpen = (enquiry) => OPEN_STATUSES.includes(enquiry.status);

/** The furthest open stage that an enquiry has reached: where it stands, or where reopening puts it. */
export function openStage(enquiry) {
  if (enquiry.quotedAt) return 'quoted';
  return enquiry.surveyedAt ? 'surveyed' : 'new';
}

export const LOST_REASONS = {
  price: 'Price',
  competitor: 'Chose another mover',
  cancelled: 'Move cancelled',
  no_response: 'No response',
  date: 'Date not available',
  route: 'Route not served',
  junk: 'Junk',
  duplicate: 'Duplicate',
  other: 'Other',
};

/** Enquiries lost for these reasons were never a chance, so conversion leaves them out. */
export const NOT_A_LEAD = ['junk', 'duplicate'];

export const CALL_OUTCOMES = {
  no_answer: 'No answer',
  call_back: 'Call back',
  interested: 'Interested',
  survey_fixed: 'Survey fixed',
  not_interested: 'Not interested',
};

export const SCHEDULE_TYPES = { survey: 'Survey', followup: 'Follow-up' };

export const QUOTATION_STATUSES = {
  draft: { label: 'Draft', tone: 'slate' },
  sent: { label: 'Sent', tone: 'blue' },
  accepted: { label: 'Accepted', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'red' },
  expired: { label: 'Expired', tone: 'amber' },
  replaced: { label: 'Replaced', tone: 'slate' },
};

/** Expiry is never stored: a sent quotation reads as expired once its last IST day is over. */
export const quotationStatus = ({ status, validUntil }, today) =>
  status === 'sent' && validUntil < today ? 'expired' : status;

export const JOB_STATUSES = {
  booked: { label: 'Booked', tone: 'blue', next: ['in_transit', 'delivered', 'cancelled'] },
  in_transit: { label: 'In transit', tone: 'amber', next: ['delivered', 'cancelled'] },
  delivered: { label: 'Delivered', tone: 'green', next: ['closed'] },
  closed: { label: 'Closed', tone: 'slate', next: [] },
  cancelled: { label: 'Cancelled', tone: 'red', next: [] },
};

export const ACTIVE_JOB_STATUSES = ['booked', 'in_transit', 'delivered'];

export const BILTY_STATUSES = {
  draft: { label: 'Draft', tone: 'slate' },
  issued: { label: 'Issued', tone: 'green' },
};

export const INVOICE_STATUSES = {
  draft: { label: 'Draft', tone: 'slate' },
  issued: { label: 'Unpaid', tone: 'red' },
  partial: { label: 'Partial', tone: 'amber' },
  paid: { label: 'Paid', tone: 'green' },
  void: { label: 'Void', tone: 'slate' },
};

export const UNPAID_STATUSES = ['issued', 'partial'];
/** The invoices that count in figures: issued and not void. */
export const BILLED_STATUSES = [...UNPAID_STATUSES, 'paid'];

export const RECEIPT_STATUSES = {
  issued: { label: 'Received', tone: 'green' },
  cancelled: { label: 'Cancelled', tone: 'slate' },
};

export const PAY_BASES = { paid: 'Paid', to_pay: 'To-pay', billed: 'Billed' };
export const PAYMENT_MODES = { cash: 'Cash', upi: 'UPI', cheque: 'Cheque', bank: 'Bank' };
export const FUEL_LEVELS = { empty: 'Empty', quarter: '¼', half: '½', three_quarter: '¾', full: 'Full' };
export const DAMAGE_KINDS = { none: 'None', scratch: 'Scratch', dent: 'Dent', broken: 'Broken' };
export const ROLES = { owner: 'Owner', staff: 'Staff' };
