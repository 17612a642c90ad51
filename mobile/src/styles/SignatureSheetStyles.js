import { StyleSheet } from 'react-native';
import { colors, radii } from '../constants/theme';

export default StyleSheet.create({
  pad: {
    height: 200,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  signature: { width: '100%', height: 120 },
});
