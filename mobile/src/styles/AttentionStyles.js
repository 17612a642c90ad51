import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  others: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.md },
  other: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  words: { flex: 1 },
});
