export const DEFAULT_PREFIXES = { enq: 'ENQ', qt: 'QT', bl: 'BL', inv: 'INV', rc: 'RC' };

export const SERIES_LABELS = { enq: 'Enquiry', qt: 'Quotation', bl: 'Bilty', inv: 'Invoice', rc: 'Receipt' };

/** With a 5-character prefix, the highest number that fits the 16 characters GST allows. */
export const MAX_NEXT_NUMBER = 99_999;

export const documentNumber = (prefix, year, serial) =>
  `${prefix}-${year}-${String(serial).padStart(4, '0')}`;
