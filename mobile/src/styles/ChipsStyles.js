import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  // A scrolling strip runs to the edges of the page.
  bleed: { marginHorizontal: -spacing.card },
  strip: { paddingHorizontal: spacing.card },
  target: { justifyContent: 'center', minHeight: sizes.touch, maxWidth: '100%' },
  chip: {
    alignItems: 'center',
    minWidth: sizes.touch,
    paddingHorizontal: spacing.card,
    paddingVertical: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  title: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  selectedTitle: { color: colors.onPrimary },
});
