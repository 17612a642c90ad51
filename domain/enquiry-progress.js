import { toIso, toMs } from './days.js';
import { isOpen, openStage } from './statuses.js';

/**
 * How an enquiry moves. Each function returns the fields that change, which the server stores and
 * the phone lays over its copy while the change is still pending.
 */

/** A step keeps its earliest time, whatever order offline changes arrive in, and never precedes the enquiry. */
function firstTime(enquiry, field, at) {
  const time = Math.max(toMs(at), toMs(enquiry.createdAt));
  return toIso(enquiry[field] ? Math.min(toMs(enquiry[field]), time) : time);
}

export const afterContact = (enquiry, at) => ({ contactedAt: firstTime(enquiry, 'contactedAt', at) });

function afterReaching(enquiry, field, at) {
  const reached = { ...afterContact(enquiry, at), [field]: firstTime(enquiry, field, at) };
  return isOpen(enquiry) ? { ...reached, status: openStage({ ...enquiry, ...reached }) } : reached;
}

export const afterSurvey = (enquiry, at) => afterReaching(enquiry, 'surveyedAt', at);

export const afterQuotation = (enquiry, at) => afterReaching(enquiry, 'quotedAt', at);

export const afterWin = (at) => ({ status: 'won', closedAt: toIso(at) });

export const afterLoss = ({ lostReason, lostNote = null }, at) => ({
  status: 'lost',
  lostReason,
  lostNote,
  closedAt: toIso(at),
});

export const afterReopening = (enquiry) => ({
  status: openStage(enquiry),
  lostReason: null,
  lostNote: null,
  closedAt: null,
});

/** The earliest of an enquiry's schedule items that is still to be done. */
export function nextStep(scheduleItems) {
  const [next] = scheduleItems.filter((item) => !item.done).sort((a, b) => toMs(a.at) - toMs(b.at));
  return { nextAt: next?.at ?? null, nextType: next?.type ?? null };
}
