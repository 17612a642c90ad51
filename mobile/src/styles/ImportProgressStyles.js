import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../constants/theme';

export default StyleSheet.create({
  track: {
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: tones.green.tint,
    overflow: 'hidden',
  },
  done: { height: '100%', backgroundColor: colors.action },
});
