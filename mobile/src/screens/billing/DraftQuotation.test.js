import { screen, userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { renderScreen } from '../../../testing/renderScreen';
import { DraftQuotation } from './DraftQuotation';

jest.mock('../../context/SessionContext', () => ({
  useSession: () => ({ business: { defaultTaxPct: 18 } }),
}));
jest.mock('../../context/SyncContext', () => ({ useSync: () => ({ online: true }) }));
jest.mock('../../services/drafts', () => ({ readDraft: async () => null, writeDraft: async () => {} }));
jest.mock('../../services/reads', () => ({ useNow: () => 0, useRecord: () => ({}), useAnswer: () => ({}) }));

const enquiry = { id: 'enquiry', customerName: 'Kavita Nair', inventory: [] };

test('above the keyboard are the running total and Done, and nothing that issues the quotation', async () => {
  jest.useFakeTimers();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  useKeyboardState.mockImplementation((select) => select({ isVisible: true }));
  renderScreen(() => <DraftQuotation enquiry={enquiry} />);

  const rate = screen.getByLabelText('Rate, line 1');
  expect(rate).toHaveProp('inputMode', 'decimal');
  await userEvent.type(rate, '2000');
  expect(screen.getByLabelText('Total ₹2,360.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(dismiss).toHaveBeenCalled();
});
