import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';

export default StyleSheet.create({
  under: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
});
