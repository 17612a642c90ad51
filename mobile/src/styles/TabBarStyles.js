import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.surface },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readable,
    paddingHorizontal: spacing.xs,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: sizes.touch,
    minHeight: 58,
  },
  selected: { fontWeight: '700', color: colors.primary },
});
