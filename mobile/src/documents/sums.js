import { localTaxName } from '@bilty/domain/states.js';

/** The `[label, paise]` rows between a document's lines and its total, on paper and on screen alike. */

function sums(document, taxes) {
  const discounted = [
    ['Discount', -document.discount],
    ['Taxable value', document.taxable],
  ];
  return [
    ['Subtotal', document.subtotal],
    ...(document.discount > 0 ? discounted : []),
    ...(document.taxPct > 0 && !document.reverseCharge ? taxes : []),
  ];
}

export const quotationSums = (quotation) => sums(quotation, [[`GST ${quotation.taxPct}%`, quotation.tax]]);

export function invoiceSums(invoice, business) {
  const { taxPct, placeOfSupply } = invoice;
  if (placeOfSupply && placeOfSupply !== business.stateCode)
    return sums(invoice, [[`IGST ${taxPct}%`, invoice.igst]]);
  return sums(invoice, [
    [`CGST ${taxPct / 2}%`, invoice.cgst],
    [`${localTaxName(business.stateCode)} ${taxPct / 2}%`, invoice.sgst],
    ...(invoice.roundOff ? [['Round-off', invoice.roundOff]] : []),
  ]);
}

export const reverseChargeNote = ({ taxPct }) =>
  `No GST is charged here. The customer pays GST at ${taxPct}% directly to the government.`;
