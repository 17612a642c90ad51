import { openSettings } from '../device/settings';
import { remindersDenied } from '../services/reminders';
import { useSignal } from '../services/watching';
import { Notice } from './Notice';

/** Shows nothing unless notifications are denied. */
export function RemindersNotice() {
  if (!useSignal(remindersDenied)) return null;
  return (
    <Notice icon="notifications-off-outline" action={{ title: 'Open Settings', onPress: openSettings }}>
      Notifications are off, so surveys and follow-ups will not ring.
    </Notice>
  );
}
