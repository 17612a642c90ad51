import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { createLocks } from '../core/turns.js';

const API_PORT = 3000;
const devHost = Constants.expoConfig?.hostUri?.split(':')[0];

/** The build's setting, or else the computer that runs Expo's dev server. */
export const defaultServerUrl =
  process.env.EXPO_PUBLIC_API_URL ?? (devHost ? `http://${devHost}:${API_PORT}` : '');

/** A phone runs one copy of the app, so a lock in memory is enough. */
export const lock = createLocks();

/** Calls `onConnection` when the network changes. That is only a hint: the server's answer decides. */
export function watchSurroundings({ onConnection }) {
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(onConnection);
}

/** An installed app carries its own files. */
export const keepAppForOffline = async () => {};
