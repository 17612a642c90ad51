import { job, jobProblem } from '@bilty/domain/schemas/jobs.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { Button, MoneyField, Screen, TextField } from '../components';
import { useSchemaForm } from './useSchemaForm';

const mockDrafts = new Map();
jest.mock('../services/drafts', () => ({
  readDraft: async (key) => mockDrafts.get(key) ?? null,
  writeDraft: async (key, values) => mockDrafts.set(key, values),
  removeDraft: async (key) => mockDrafts.delete(key),
}));
jest.mock('../components/SyncBanner', () => ({ SyncBanner: () => null }));

const JOB = { fromCity: 'Pune', toCity: null, agreedAmount: 4_500_050 };

async function openForm(onSave, defaults = JOB) {
  function JobForm() {
    const form = useSchemaForm({ schema: job.patch, check: jobProblem, defaults, draftKey: 'job' });
    return (
      <Screen title="Job" form={form} footer={<Button title="Save" onPress={form.submit(onSave)} />}>
        <TextField name="fromCity" label="From" />
        <TextField name="toCity" label="To" />
        <MoneyField name="agreedAmount" label="Amount" />
      </Screen>
    );
  }
  renderScreen(JobForm);
  await act(async () => {});
}

const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = (title) => act(async () => void fireEvent.press(screen.getByText(title)));

beforeEach(() => mockDrafts.clear());

test.each([
  ['1,25,000', 12_500_000],
  ['₹ 25,000.5', 2_500_050],
  ['Rs. 4500/-', 450_000],
  ['', null],
])('the amount typed as "%s" is the only change sent', async (text, paise) => {
  const save = jest.fn();
  await openForm(save);
  await type('To', 'Goa');
  await type('To', '');
  await type('Amount', text);
  await press('Save');
  expect(save).toHaveBeenCalledWith({ ...JOB, agreedAmount: paise }, { agreedAmount: paise });
});

test.each(['12.345', '1e5'])('"%s" is refused under its field and stays as typed', async (text) => {
  const save = jest.fn();
  await openForm(save);
  await type('Amount', text);
  await press('Save');
  expect(screen.getByText(/Enter an amount like/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text);
  expect(save).not.toHaveBeenCalled();
});

test('an error goes as soon as its field is put right', async () => {
  await openForm(jest.fn());
  await type('Amount', '1e5');
  await press('Save');
  await type('Amount', '1e6');
  expect(screen.getByText(/Enter an amount like/)).toBeOnTheScreen();
  await type('Amount', '100');
  expect(screen.queryByText(/Enter an amount like/)).toBeNull();
});

test('a second tap during a save is ignored', async () => {
  const save = jest.fn(() => new Promise(() => {}));
  await openForm(save);
  await press('Save');
  await press('Save');
  expect(save).toHaveBeenCalledTimes(1);
});

test('a failed save is shown and can be tried again with the same changes', async () => {
  const refusal = { message: 'Invalid', fields: { toCity: 'Not served' } };
  const save = jest.fn().mockRejectedValueOnce(new Error('No space left')).mockRejectedValueOnce(refusal);
  await openForm(save);
  await type('To', 'Goa');
  await press('Save');
  expect(screen.getByText('No space left')).toBeOnTheScreen();
  await press('Save');
  expect(screen.getByText('Not served')).toBeOnTheScreen();
  await press('Save');
  expect(save).toHaveBeenLastCalledWith(expect.anything(), { toCity: 'Goa' });
});

test('an error in a field that is not on show still appears', async () => {
  await openForm(jest.fn(), { ...JOB, pickupDate: '2027-01-10', deliveryDate: '2027-01-09' });
  await press('Save');
  expect(screen.getByText('Delivery cannot be before pickup')).toBeOnTheScreen();
});

test('a half-typed form comes back over a newer record, and is forgotten once saved', async () => {
  await openForm(jest.fn());
  await type('Amount', '12.345');
  await waitFor(() => expect(mockDrafts.get('job')).toEqual({ agreedAmount: '12.345' }), { timeout: 10_000 });
  screen.unmount();

  await openForm(jest.fn(), { ...JOB, fromCity: 'Nashik' });
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.345');
  expect(screen.getByLabelText('From')).toHaveDisplayValue('Nashik');
  await type('Amount', '12');
  await press('Save');
  screen.unmount();
  expect(mockDrafts.size).toBe(0);
});

test('discarding a draft brings back the saved values', async () => {
  mockDrafts.set('job', { agreedAmount: 100 });
  await openForm(jest.fn());
  await press('Discard');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('45,000.50');
  expect(mockDrafts.size).toBe(0);
});
