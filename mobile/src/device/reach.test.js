import { Linking, Share } from 'react-native';
import { callNumber, openWhatsApp } from './reach';

const noAppTakesIt = () => Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
  jest.spyOn(Share, 'share').mockReset().mockResolvedValue({ action: 'sharedAction' });
});

test('a call goes to the dialler with the country code', async () => {
  await callNumber('9000000201');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919000000201');
});

test('a call that no dialler takes, or that is cancelled, says that it was not started', async () => {
  noAppTakesIt();
  await expect(callNumber('9000000201')).rejects.toThrow('The call was not started.');
});

test('a message goes to WhatsApp itself, and its text stays text', async () => {
  await openWhatsApp('9000000201', 'A & B #1?\n₹5');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'whatsapp://send?phone=919000000201&text=A%20%26%20B%20%231%3F%0A%E2%82%B95',
  );
  expect(Share.share).not.toHaveBeenCalled();
});

test('without WhatsApp the message goes to the share sheet', async () => {
  noAppTakesIt();
  await openWhatsApp('9000000201', 'Namaste');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Namaste' });
});

test('without WhatsApp and with nothing to share, it says what is missing', async () => {
  noAppTakesIt();
  await expect(openWhatsApp('9000000201')).rejects.toThrow('WhatsApp is not on this phone.');
});
