import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  card: { gap: 0, padding: 0 },
  selected: { borderColor: colors.action },
  main: { gap: 6, paddingHorizontal: spacing.card, paddingTop: spacing.md, paddingBottom: 10 },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch + spacing.md + 1,
    marginHorizontal: spacing.card,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
