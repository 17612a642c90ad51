import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderScreen } from '../../../testing/renderScreen';
import { useAnswer } from '../../services/reads';
import { Report } from '../reports/Report';
import { Home } from './Home';

jest.mock('../../context/SessionContext', () => ({ useSession: () => ({ isOwner: true }) }));
jest.mock('../../context/SyncContext', () => ({ useSync: () => ({ online: true }) }));
jest.mock('../../services/reads', () => ({ useNow: () => 0, useAnswer: jest.fn() }));

const pullControl = () => screen.UNSAFE_getByType(RefreshControl).props;

test.each([
  ['Home', Home],
  ['a report', Report],
])('pulling down on %s asks again, and spins until the answer comes', async (_name, Subject) => {
  let answer;
  const refresh = jest.fn(() => new Promise((resolve) => (answer = resolve)));
  useAnswer.mockReturnValue({ status: 'loading', refresh });
  renderScreen(Subject, { type: 'revenue' });

  await act(async () => void pullControl().onRefresh());
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(pullControl().refreshing).toBe(true);
  await act(async () => answer());
  expect(pullControl().refreshing).toBe(false);
});
