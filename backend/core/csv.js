import Papa from 'papaparse';

/** Without it, Excel reads UTF-8 as the local code page. */
export const BYTE_ORDER_MARK = '\ufeff';

// What a spreadsheet would not keep as typed: a formula (a negative number is none), and digits that
// it would round or strip of a leading zero, such as an e-way bill's or a cheque's number.
const NEEDS_GUARD = /^(?!-\d+(?:\.\d+)?$)[=+\-@\t\r]|^0\d+$|^\d{12,}$/;

/** Rows of cells as CSV lines, the last one ended too. */
export const csvLines = (rows) => `${Papa.unparse(rows, { escapeFormulae: NEEDS_GUARD })}\r\n`;
