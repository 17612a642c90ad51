import { z } from 'zod';
import { CALL_OUTCOMES, ENQUIRY_STATUSES, LOST_REASONS, SCHEDULE_TYPES } from '../statuses.js';
import * as f from './fields.js';

/** When the thing was done. Work done offline keeps its own time; the default is now. */
const at = f.instant.optional();

export const inventoryLine = z.object({
  room: f.requiredText(40, 'Name the room'),
  item: f.requiredText(80, 'Name the item'),
  qty: f.count(1, 9999),
});

export const enquiry = f.bodies(
  {
    ...f.moveFields,
    moveDate: f.optional(f.day),
    goodsType: f.text(80),
    hasVehicle: f.flag.optional(),
    source: f.text(40),
    note: f.text(f.LIMITS.note),
    assigneeId: f.id.optional(),
    inventory: f.listOf(inventoryLine, f.LIMITS.listItems).optional(),
    accessNotes: f.text(f.LIMITS.address),
    at,
  },
  { fixed: { customerId: f.id, spokeAlready: f.flag.optional() } },
);

const REASON_MESSAGE = 'Choose why it was lost';

/** `lost` closes an enquiry; any open status reopens a lost one to its last stage. */
export const enquiryStatus = z
  .object({
    status: f.choice(ENQUIRY_STATUSES, 'Choose a status'),
    lostReason: f.optional(f.choice(LOST_REASONS, REASON_MESSAGE)),
    lostNote: f.text(f.LIMITS.address),
    at,
  })
  .refine((body) => body.status !== 'lost' || body.lostReason, {
    path: ['lostReason'],
    error: REASON_MESSAGE,
  })
  .refine((body) => body.lostReason !== 'other' || body.lostNote, { path: ['lostNote'], error: 'Say why' });

export const enquiryMerge = z.object({ otherId: f.id });

export const activity = z
  .object({
    id: f.id,
    enquiryId: f.id,
    kind: z.enum(['call', 'message', 'note'], 'Choose call, message or note'),
    outcome: f.optional(f.choice(CALL_OUTCOMES, 'Choose how the call went')),
    note: f.text(f.LIMITS.note),
    at,
  })
  .refine((body) => body.kind !== 'note' || body.note, { path: ['note'], error: 'Write the note' });

export const scheduleItem = f.bodies(
  {
    type: f.choice(SCHEDULE_TYPES, 'Choose survey or follow-up'),
    at: f.instant,
    assigneeId: f.id.optional(),
    done: f.flag.optional(),
    doneAt: at,
    note: f.text(f.LIMITS.note),
  },
  { fixed: { enquiryId: f.id } },
);
