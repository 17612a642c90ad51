import { toast } from '../components/Toast';

let openEnquiry = null;

/** A browser's reminders show inside the page, which needs no permission. */
export const reminderPermission = async () => 'granted';

/** A page cannot ring once closed, so it takes on only what it can show now, to someone who is looking. */
export async function setReminders(reminders) {
  const toShow = document.hidden ? [] : reminders.filter(({ due, rung }) => due && !rung);
  if (toShow.length > 0) {
    const [{ title, body, enquiryId }, ...others] = toShow;
    const more = others.length > 0 ? `, and ${others.length} more in Schedule` : '';
    toast.info(`${title}: ${body}${more}`, { title: 'View', onPress: () => openEnquiry?.(enquiryId) });
  }
  return toShow;
}

/** A toast leaves by itself within seconds. */
export const dismissReminders = () => {};

export function watchReminderTaps(open) {
  openEnquiry = open;
  return () => {
    openEnquiry = null;
  };
}
