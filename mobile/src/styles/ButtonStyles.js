import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  small: { minHeight: sizes.touch, borderRadius: radii.field },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  danger: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.surface },
  link: { minHeight: sizes.touch, minWidth: sizes.touch, paddingHorizontal: spacing.xs, gap: spacing.xs },
  title: { flexShrink: 1, textAlign: 'center' },
  spinner: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  why: { marginTop: spacing.xs },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
  },
});
