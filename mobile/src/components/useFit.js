import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

/** How the text, at the size the user chose, fits the window: `cramped`, `roomy` or neither. */
export function useFit() {
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  return { cramped: room < sizes.cramped, roomy: room > sizes.readable };
}
