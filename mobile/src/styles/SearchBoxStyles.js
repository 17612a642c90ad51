import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, type } from '../constants/theme';

export default StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  input: {
    ...type.input,
    fontWeight: '400',
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
