import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  line: { paddingVertical: spacing.xs },
  name: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' },
  count: { minWidth: sizes.touch, minHeight: sizes.touch, justifyContent: 'center' },
});
