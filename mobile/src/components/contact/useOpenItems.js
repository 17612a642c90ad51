import { useHeld } from '../../services/reads';

/** An enquiry's surveys and follow-ups that are still to be done, soonest first. */
export const useOpenItems = (enquiryId) =>
  useHeld('scheduleItems')
    .filter((item) => item.enquiryId === enquiryId && !item.done)
    .sort((a, b) => a.at.localeCompare(b.at));
