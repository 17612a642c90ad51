import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

export default StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  thumbnail: { width: '100%', aspectRatio: 1, borderRadius: radii.tile },
  large: { width: '100%', aspectRatio: 1 },
  missing: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
  viewfinderFrame: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.text },
  viewfinder: { flex: 1 },
});
