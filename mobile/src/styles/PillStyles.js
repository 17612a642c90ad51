import { StyleSheet } from 'react-native';
import { radii, spacing } from '../constants/theme';

export default StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
  label: { fontWeight: '700' },
});
