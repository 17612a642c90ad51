import { HOUR, toMs } from './days.js';

/** The time that one survey takes, with the ride to the next. */
const SURVEY_SPAN = HOUR;

const isOpenSurvey = (item) => item.type === 'survey' && !item.done;

export const isOverdue = (item, now) => !item.done && toMs(item.at) < now;

/** The same person's other open surveys that are too near this one. */
export const clashesWith = (item, items) =>
  isOpenSurvey(item)
    ? items.filter(
        (other) =>
          other.id !== item.id &&
          other.assigneeId === item.assigneeId &&
          isOpenSurvey(other) &&
          Math.abs(toMs(other.at) - toMs(item.at)) < SURVEY_SPAN,
      )
    : [];
