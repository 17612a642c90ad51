import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  fields: { flex: 1, gap: spacing.sm },
  // The cross sits in the card's padding, which leaves the fields their width on a small phone.
  remove: { justifyContent: 'center', height: sizes.field, marginRight: -spacing.md },
  figures: { flexDirection: 'row', gap: spacing.sm },
  stacked: { flexDirection: 'column' },
  qty: { flex: 2 },
  rate: { flex: 3 },
  amount: { textAlign: 'right' },
});
