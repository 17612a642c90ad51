import { StyleSheet } from 'react-native';
import { radii, spacing } from '../constants/theme';

export default StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  message: { flex: 1, paddingVertical: 10 },
});
