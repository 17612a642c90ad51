import { StyleSheet } from 'react-native';
import { colors } from '../constants/theme';

export default StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: colors.hairline },
});
