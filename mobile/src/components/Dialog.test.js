import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { askReason, confirm, DialogHost } from './Dialog';

test('questions are asked one after another, and a reason cannot be blank', async () => {
  render(<DialogHost />);
  let answers;
  act(() => {
    answers = Promise.all([
      askReason({ title: 'Void it?', action: 'Void' }),
      confirm({ title: 'Sign out?' }),
    ]);
  });
  expect(screen.queryByText('Sign out?')).toBeNull();

  fireEvent.press(screen.getByText('Void'));
  expect(screen.getByText('Give the reason')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Reason'), ' Wrong rate ');
  fireEvent.press(screen.getByText('Void'));
  fireEvent.press(screen.getByText('Cancel'));
  expect(await answers).toEqual(['Wrong rate', false]);
});
