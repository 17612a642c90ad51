import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';

export default StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
});
