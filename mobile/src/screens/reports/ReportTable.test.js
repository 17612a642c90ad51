import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SummaryTable } from './ReportTable';

const amounts = ['Taxable value', 'CGST', 'SGST', 'IGST'];

const table = {
  columns: [
    { key: 'name', label: 'Type', kind: 'text' },
    ...amounts.map((key, index) => ({ key, label: key, kind: 'money', brief: index === 0 })),
  ],
  rows: [{ id: 'B2B', name: 'B2B', ...Object.fromEntries(amounts.map((key) => [key, 123_456_700])) }],
  totals: {},
};

test('a phone shows the brief columns, and the rest on request', () => {
  render(<SummaryTable table={table} />);
  fireEvent(screen.UNSAFE_getAllByType(View)[0], 'layout', { nativeEvent: { layout: { width: 330 } } });
  expect(screen.getAllByText(/₹12,34,567/)).toHaveLength(1);
  fireEvent.press(screen.getByRole('button', { name: 'All columns' }));
  expect(screen.getAllByText('₹12,34,567')).toHaveLength(amounts.length);
});
