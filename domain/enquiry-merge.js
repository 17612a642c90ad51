import { LIMITS, moveFields } from './schemas/fields.js';
import { openStage } from './statuses.js';

const FILLED_IN = [...Object.keys(moveFields), 'moveDate', 'goodsType', 'source', 'accessNotes'];
const STEPS = ['contactedAt', 'surveyedAt', 'quotedAt'];

/** What the kept enquiry gains from its duplicate. Nothing that it already holds is overwritten. */
export function mergedFields(kept, other) {
  const fields = Object.fromEntries([
    ...FILLED_IN.map((field) => [field, kept[field] ?? other[field]]),
    ...STEPS.map((field) => [field, [kept[field], other[field]].filter(Boolean).sort()[0] ?? null]),
  ]);
  const sources = new Set([...kept.otherSources, other.source, ...other.otherSources]);
  const note = [...new Set([kept.note, other.note])].filter(Boolean).join('\n\n');
  return {
    ...fields,
    status: openStage(fields),
    hasVehicle: kept.hasVehicle || other.hasVehicle,
    inventory: kept.inventory.length ? kept.inventory : other.inventory,
    otherSources: [...sources].filter((source) => source && source !== fields.source),
    // A note too long to join stays readable on the duplicate.
    note: note.length > LIMITS.note ? kept.note : note || null,
  };
}
