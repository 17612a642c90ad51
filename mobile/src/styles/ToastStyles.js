import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  // Narrow enough to leave the header's Back and menu buttons free.
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '66%',
    maxWidth: sizes.dialog,
    minHeight: sizes.field,
    paddingHorizontal: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  long: { width: '92%' },
  message: { flex: 1, paddingVertical: spacing.md },
});
