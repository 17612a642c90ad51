import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  stage: { justifyContent: 'center', padding: spacing.xl },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    borderRadius: radii.header,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: 20 },
});
