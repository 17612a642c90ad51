import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

export default StyleSheet.create({
  grow: { flex: 1 },
  stage: { height: 6, borderRadius: radii.pill, backgroundColor: colors.fieldBorder },
  reached: { backgroundColor: colors.accent },
  stopped: { backgroundColor: colors.muted },
  guide: { paddingVertical: spacing.md },
});
