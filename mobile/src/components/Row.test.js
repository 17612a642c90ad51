import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { IconTile } from './Icon';
import { Row } from './Row';

test.each([
  [1, 1],
  [1.7, 0],
])('on a small phone with text at %s times its size, a row has %s tiles', (fontScale, tiles) => {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } });
  render(<Row icon="cube-outline" title="Pune → Kochi" trailing="₹15,34,000" />);
  expect(screen.getByText('₹15,34,000')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(IconTile)).toHaveLength(tiles);
});
