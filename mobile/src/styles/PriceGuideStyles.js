import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

export default StyleSheet.create({
  guide: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  range: { color: colors.text },
});
