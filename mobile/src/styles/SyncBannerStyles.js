import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  target: {
    justifyContent: 'flex-end',
    minHeight: sizes.touch,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.card,
  },
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.field,
  },
});
