import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, type } from '../constants/theme';

export default StyleSheet.create({
  header: {
    paddingBottom: spacing.card,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.primary,
  },
  inner: { gap: spacing.md, paddingHorizontal: spacing.lg },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touch },
  titles: { flex: 1 },
  title: { color: colors.onPrimary },
  centered: { textAlign: 'center' },
  note: { ...type.small, color: colors.onPrimaryMuted },
  pill: {
    ...type.small,
    alignSelf: 'flex-start',
    marginTop: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.field,
    overflow: 'hidden',
    color: colors.onPrimary,
    backgroundColor: colors.onPrimaryTint,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimaryTint,
  },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.accent,
  },
});
