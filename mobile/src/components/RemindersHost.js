import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../context/SessionContext';
import { watchReminderTaps } from '../device/reminders';
import { navigationRef } from '../navigation/navigationRef';
import { useHeld, useNow } from '../services/reads';
import { clearReminders, rebuildReminders } from '../services/reminders';

function followTaps() {
  // A tap that starts the app arrives before there are screens to open.
  let waitingId = null;
  const openWaiting = () => {
    if (!waitingId || !navigationRef.isReady()) return;
    const id = waitingId;
    waitingId = null;
    navigationRef.dispatch(StackActions.push('EnquiryDetail', { id }));
  };
  const stops = [
    navigationRef.addListener('ready', openWaiting),
    watchReminderTaps((id) => {
      waitingId = id;
      openWaiting();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

function MemberReminders({ memberId }) {
  const items = useHeld('scheduleItems');
  const minute = useNow();
  useEffect(followTaps, []);
  useEffect(() => {
    const rebuild = () => rebuildReminders(items, memberId);
    rebuild();
    // The permission may have been changed in Settings while the app was away.
    const appState = AppState.addEventListener('change', rebuild);
    return () => appState.remove();
  }, [items, memberId, minute]);
  return null;
}

/** Keeps the device's reminders in step with the signed-in member's schedule, and follows taps on them. */
export function RemindersHost() {
  const { status, member } = useSession();
  const nobody = status === 'signedOut' || status === 'noBusiness';
  useEffect(() => {
    if (nobody) clearReminders();
  }, [nobody]);
  return status === 'ready' ? <MemberReminders memberId={member.id} /> : null;
}
