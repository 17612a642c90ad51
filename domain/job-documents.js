import { sum } from './money.js';

/** How much a packing slip lists. Several lines may share a box. */
export const packedCounts = (items) => ({
  boxes: new Set(items.map((item) => item.boxNo)).size,
  pieces: sum(items.map((item) => item.qty)),
});

/** A car report's location stamp, "18.52043, 73.85674" (about a metre), or null without one. */
export const formatStamp = ({ lat, lng }) =>
  Number.isFinite(lat) && Number.isFinite(lng) ? `${lat.toFixed(5)}, ${lng.toFixed(5)}` : null;
