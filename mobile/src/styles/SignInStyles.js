import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  scroller: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  page: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, width: '100%', maxWidth: sizes.dialog },
  brand: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.lg },
  mark: { width: 84, height: 84 },
  name: { fontSize: 30, lineHeight: 38, fontWeight: '800', color: colors.primary },
  code: { fontSize: 22, fontWeight: '700', letterSpacing: 8, textAlign: 'center' },
  gradient: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    borderRadius: radii.card,
  },
  gradientTitle: { color: colors.onPrimary },
  links: { justifyContent: 'center', marginTop: spacing.lg },
  about: { alignItems: 'center' },
});
