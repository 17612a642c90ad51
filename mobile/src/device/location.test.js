import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { currentPlace } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 18.52, longitude: 73.85 } });
});

test('a fix gives the place', async () => {
  expect(await currentPlace()).toEqual({ lat: 18.52, lng: 73.85 });
});

test('denied permission gives no place', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await currentPlace()).toBeNull();
});

test('a failed fix gives no place', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are off'));
  expect(await currentPlace()).toBeNull();
});

test('a fix that never comes gives no place', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const place = currentPlace();
  await jest.runAllTimersAsync();
  expect(await place).toBeNull();
});
