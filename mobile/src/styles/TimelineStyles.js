import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

export default StyleSheet.create({
  timeline: { flex: 0, flexBasis: 'auto' },
  row: { flex: 0, flexBasis: 'auto' },
  entry: {
    flex: 1,
    gap: 1,
    marginLeft: 5,
    paddingLeft: 18,
    paddingBottom: spacing.lg,
    borderLeftWidth: 2,
    borderLeftColor: colors.fieldBorder,
  },
  lastEntry: { paddingBottom: 0, borderLeftColor: 'transparent' },
  dot: {
    position: 'absolute',
    top: 0,
    left: -4,
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.outline,
  },
});
