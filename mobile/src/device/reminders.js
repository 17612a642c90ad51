import { dequal } from 'dequal';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const channelId = 'reminders';

/** What this run has scheduled. A new run schedules everything again, as a forced stop drops Android's alarms. */
const scheduled = new Map();
let asked = false;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** `granted`, `denied` or `unasked`. When `needed`, it asks, at most once in a run. */
export async function reminderPermission(needed) {
  if (needed && Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: 'Surveys and follow-ups',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // Android can report "denied" before it has ever asked, so `canAskAgain` decides whether to ask.
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return status;
  if (asked || !canAskAgain) return 'denied';
  if (!needed) return 'unasked';
  asked = true;
  return (await Notifications.requestPermissionsAsync()).status === 'granted' ? 'granted' : 'denied';
}

async function schedule({ key, title, body, enquiryId, ringAt, due }) {
  const request = {
    identifier: key,
    content: { title, body, sound: true, data: { enquiryId } },
    trigger: due ? { channelId } : { type: 'date', date: ringAt, channelId },
  };
  if (dequal(scheduled.get(key), request)) return;
  await Notifications.scheduleNotificationAsync(request);
  scheduled.set(key, request);
}

/** Makes these the only reminders. Resolves to those that the device has taken on. */
export async function setReminders(reminders) {
  // One that counts as rung is not cancelled: Android may still be holding it back to save power.
  const keys = new Set(reminders.map(({ key }) => key));
  const waiting = await Notifications.getAllScheduledNotificationsAsync();
  for (const key of new Set([...waiting.map(({ identifier }) => identifier), ...scheduled.keys()])) {
    if (keys.has(key)) continue;
    await Notifications.cancelScheduledNotificationAsync(key);
    scheduled.delete(key);
  }
  const toRing = reminders.filter(({ rung }) => !rung);
  const results = await Promise.allSettled(toRing.map(schedule));
  return toRing.filter((_, index) => results[index].status === 'fulfilled');
}

/** Takes away the reminders on show, which name customers. */
export const dismissReminders = () => Notifications.dismissAllNotificationsAsync();

/** Calls `open(enquiryId)` for each tapped reminder, and for the one that started the app. Returns `stop`. */
export function watchReminderTaps(open) {
  const follow = (response) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data.enquiryId);
  };
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
