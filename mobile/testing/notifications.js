/** A stand-in for expo-notifications. `phone` is what the system holds, for a test to set and to read. */
export const phone = {
  permission: null,
  answer: null,
  waiting: null,
  shown: null,
  tapped: null,
  onTap: null,
};

export function resetPhone() {
  const permission = { status: 'undetermined', canAskAgain: true };
  Object.assign(phone, { permission, answer: 'granted', waiting: new Map(), shown: [], tapped: null });
}
resetPhone();

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getPermissionsAsync = async () => phone.permission;
export const requestPermissionsAsync = jest.fn(async () => {
  phone.permission = { status: phone.answer, canAskAgain: false };
  return phone.permission;
});

export async function scheduleNotificationAsync(request) {
  if (request.trigger.type) phone.waiting.set(request.identifier, request);
  else phone.shown.push(request);
  return request.identifier;
}
export const getAllScheduledNotificationsAsync = async () => [...phone.waiting.values()];
export const cancelScheduledNotificationAsync = async (identifier) => phone.waiting.delete(identifier);
export const dismissAllNotificationsAsync = async () => phone.shown.splice(0);

export const getLastNotificationResponse = () => phone.tapped;
export function clearLastNotificationResponse() {
  phone.tapped = null;
}
export function addNotificationResponseReceivedListener(listener) {
  phone.onTap = listener;
  return { remove: () => (phone.onTap = null) };
}
