import { stateFor } from './states.js';

const SHAPE = /^\d{2}[A-Z]{5}\d{4}[A-Z][0-9A-Z]{3}$/;

export const tidyGstin = (text) => text.replace(/[\s-]/g, '').toUpperCase();

export const isGstin = (gstin) => SHAPE.test(gstin);

/** The state that a GSTIN was issued in, or null when its first digits name none. */
export const gstinState = (gstin) => stateFor(gstin.slice(0, 2))?.code ?? null;

/** Whether the last character is the mod-36 check of the rest. A miss is a warning, never a refusal. */
export function gstinChecksOut(gstin) {
  let total = 0;
  for (let place = 0; place < 14; place++) {
    const product = parseInt(gstin[place], 36) * (place % 2 ? 2 : 1);
    total += Math.floor(product / 36) + (product % 36);
  }
  return (36 - (total % 36)) % 36 === parseInt(gstin[14], 36);
}
