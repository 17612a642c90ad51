import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: sizes.readable, alignSelf: 'center' },
  wide: { maxWidth: sizes.wide },
  page: { gap: spacing.md, paddingHorizontal: spacing.card, paddingTop: spacing.md },
  top: { paddingHorizontal: spacing.card, paddingTop: spacing.sm },
  underTop: { paddingTop: spacing.xs },
  dock: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.surface },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.card, paddingVertical: 10 },
  fabLayer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  fabRail: { alignItems: 'flex-end', paddingHorizontal: spacing.card, pointerEvents: 'box-none' },
  fab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.field,
    paddingLeft: spacing.lg,
    paddingRight: 20,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
    boxShadow: shadows.raised,
  },
  fabTitle: { color: colors.onPrimary },
});
