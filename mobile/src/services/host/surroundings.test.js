import NetInfo from '@react-native-community/netinfo';
import { defaultServerUrl, watchSurroundings } from './surroundings';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

test("in development the server is on the computer that runs Expo's dev server", () => {
  expect(defaultServerUrl).toBe('http://192.168.1.20:3000');
});

test('the network is watched without polling any outside address', () => {
  const onConnection = jest.fn();
  watchSurroundings({ onConnection });
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.addEventListener).toHaveBeenCalledWith(onConnection);
});
