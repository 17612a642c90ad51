import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { useSession } from '../context/SessionContext';
import { useSync } from '../context/SyncContext';
import { SyncBanner } from './SyncBanner';

jest.mock('../context/SessionContext');
jest.mock('../context/SyncContext');
jest.useFakeTimers({ now: new Date('2027-01-06T11:00:00+05:30') });

function show(sync, numbersConfirmed = true) {
  useSession.mockReturnValue({ status: 'ready', isOwner: true, business: { numbersConfirmed } });
  useSync.mockReturnValue({ online: true, pendingCount: 0, parkedCount: 0, syncedAt: null, ...sync });
  renderScreen(SyncBanner);
}

test.each([
  [{ online: false }, 'Offline'],
  [{ online: false, pendingCount: 1 }, 'Offline – 1 change pending'],
  [{ online: false, pendingCount: 2 }, 'Offline – 2 changes pending'],
  [{ online: false, syncedAt: Date.parse('2027-01-06T10:42:00+05:30') }, 'as of 10:42 am'],
  [{ pendingCount: 1, parkedCount: 1 }, '1 change needs attention'],
])('with %j it says "%s"', (sync, words) => {
  show(sync);
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a change being sent is mentioned only once that takes long', () => {
  show({ pendingCount: 1 });
  expect(screen.queryByRole('button')).toBeNull();
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.getByText('Sending 1 change…')).toBeOnTheScreen();
});

test('after a restore the owner is asked to confirm the next numbers', () => {
  show({}, false);
  expect(screen.getByText('Confirm your next document numbers')).toBeOnTheScreen();
});
