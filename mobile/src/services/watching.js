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

/** What `select(account)` gives, kept current while the screen is in front. It must give stable values. */
export function useShown(select) {
  const account = useAccount();
  const subscribe = useFocused() && account ? account.view.changed.subscribe : never;
  return useSyncExternalStore(subscribe, () => (account ? select(account) : undefined));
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
export const useNow = () => useSyncExternalStore(useFocused() ? everyMinute : never, currentMinute);
