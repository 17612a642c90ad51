import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touch,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 1 },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
  clear: { paddingBottom: spacing.sm },
  most: { minWidth: '80%' },
  facts: { gap: spacing.sm },
  fact: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg },
  factLabel: { maxWidth: '50%' },
  factValue: { flex: 1, textAlign: 'right' },
});
