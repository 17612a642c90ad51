import { setStringAsync } from 'expo-clipboard';

export const shareText = async (message) => ({ copied: await setStringAsync(message) });
