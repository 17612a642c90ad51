import { StyleSheet } from 'react-native';
import { colors } from '../constants/theme';

export default StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center' },
  outside: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});
