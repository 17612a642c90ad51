import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

export default StyleSheet.create({
  target: { position: 'absolute' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  reading: { paddingHorizontal: spacing.md, borderRadius: radii.tile, backgroundColor: colors.field },
});
