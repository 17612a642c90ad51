import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';

export default StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  brief: { flex: 2 },
  editor: { flex: 3 },
});
