import { Linking } from 'react-native';

const open = (url, failure) => Linking.openURL(url).catch(() => Promise.reject(new Error(failure)));

/** Both take a 10-digit mobile number, and reject with a message fit to show. */
export const callNumber = (phone) => open(`tel:+91${phone}`, 'This device cannot make calls.');

export const openWhatsApp = (phone) => open(`https://wa.me/91${phone}`, 'WhatsApp could not be opened.');
