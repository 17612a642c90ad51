import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SessionProvider, useSession } from '../context/SessionContext';
import { SyncProvider, useSync } from '../context/SyncContext';
import { createRecord } from './changes';
import { createDisk, KEYS } from './core/disk';
import { useList } from './reads';

// A phone with no signal: the replies of a real server are tested in simulation/.
const mockRequest = jest.fn(() => Promise.reject(new Error('No signal')));
jest.mock('axios', () => ({ create: () => ({ request: (config) => mockRequest(config) }) }));

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const triesAt = (url) =>
  mockRequest.mock.calls.filter(([config]) => config.url === url && config.method === 'POST').length;

async function moveTo(state) {
  AppState.currentState = state;
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

const wrapper = ({ children }) => (
  <SessionProvider>
    <SyncProvider>{children}</SyncProvider>
  </SessionProvider>
);

test('with no signal the app opens signed in, shows a save at once, and tries again only in the foreground', async () => {
  jest.useFakeTimers();
  const disk = createDisk(AsyncStorage);
  const profile = { member: { id: 'asha', role: 'owner' }, business: { id: 'sahyadri' }, invites: [] };
  await disk.keep(KEYS.tokens, { userId: 'user', memberId: 'asha', expiresAt: null });
  await disk.keep(KEYS.profile, { userId: 'user', profile });

  const { result, unmount } = renderHook(
    () => ({ ...useSession(), ...useSync(), list: useList('customers') }),
    { wrapper },
  );
  await wait(10);
  expect(result.current).toMatchObject({ status: 'ready', isOwner: true, online: false });

  await act(() => createRecord('customers', { name: 'Kavita Nair', phone: '9000000201' }));
  expect(result.current).toMatchObject({
    pendingCount: 1,
    list: { items: [{ name: 'Kavita Nair', pending: true }] },
  });
  await wait(10);
  expect(triesAt('/customers')).toBe(1);
  await wait(15_000);
  expect(triesAt('/customers')).toBe(2);

  await moveTo('background');
  await wait(600_000);
  expect(triesAt('/customers')).toBe(2);
  await moveTo('active');
  expect(triesAt('/customers')).toBe(3);
  await act(async () => NetInfo.addEventListener.mock.calls[0][0]({ isConnected: true }));
  expect(triesAt('/customers')).toBe(4);
  unmount();
});
