import { MINUTE } from '@bilty/domain/days.js';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { session } from './runtime.js';

const never = () => () => {};
const nothing = () => undefined;

/** The value of a signal that may be missing. */
export const useSignal = (signal) => useSyncExternalStore(signal?.subscribe ?? never, signal?.get ?? nothing);

/** The signed-in member's account, or null. */
export const useAccount = () => useSignal(session.state).account;

/** Whether this screen is the one in front. Outside any screen, always. */
export function useFocused() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, listener));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** A screen that is behind another is not drawn again, even on leaving; it catches up when it returns. */
function useInFront(subscribe, read) {
  const navigation = useContext(NavigationContext);
  const subscribeInFront = useCallback(
    (listener) => {
      const stops = [
        subscribe(() => (navigation?.isFocused() ?? true) && listener()),
        navigation?.addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(subscribeInFront, read);
}

/** Like `useSignal`, but current only while the screen is in front. */
export const useShownSignal = (signal) => useInFront(signal?.subscribe ?? never, signal?.get ?? nothing);

/** What `select(account)` gives, kept current while the screen is in front. It must give stable values. */
export function useShown(select) {
  const account = useAccount();
  return useInFront(account?.view.changed.subscribe ?? never, () => (account ? select(account) : undefined));
}

let shownTime = Date.now();
const minuteOf = (time) => Math.floor(time / MINUTE);

function currentMinute() {
  if (minuteOf(shownTime) !== minuteOf(Date.now())) shownTime = Date.now();
  return shownTime;
}

function everyMinute(listener) {
  let timer;
  const tick = () => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    listener();
  };
  tick();
  const appState = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/** The time in epoch milliseconds, moving on once a minute. */
export const useNow = () => useInFront(everyMinute, currentMinute);
