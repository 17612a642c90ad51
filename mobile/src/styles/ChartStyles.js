import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  target: { position: 'absolute' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  reading: {
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.field,
  },
  ranking: { marginTop: -spacing.sm },
  rank: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    paddingVertical: 6,
  },
  rankBody: { flex: 1, gap: spacing.xs },
  rankWords: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  rankName: { flexShrink: 1 },
  track: { height: 10 },
  lyingBar: { flex: 1, minWidth: 3, borderRadius: 3, backgroundColor: colors.primary },
});
