import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';

export default StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: 48 },
  action: { minWidth: 160 },
});
