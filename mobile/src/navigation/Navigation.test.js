import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';

test('a fresh phone opens on sign-in, asks for its server and can read About', async () => {
  render(<App />);
  expect(
    await screen.findByText('First set the address of your server.', {}, { timeout: 30_000 }),
  ).toBeOnTheScreen();
  fireEvent.press(screen.getByText('About and privacy'));
  expect(await screen.findByText('What is collected')).toBeOnTheScreen();
});
