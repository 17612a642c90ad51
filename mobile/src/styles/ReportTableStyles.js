import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  line: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touch },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  heading: { minHeight: sizes.touch, justifyContent: 'center' },
  cell: { paddingVertical: spacing.sm, paddingLeft: spacing.sm },
  first: { paddingLeft: 0 },
  value: { fontSize: 14, lineHeight: 19, fontVariant: ['tabular-nums'] },
  right: { textAlign: 'right' },
  link: { fontWeight: '700', color: colors.link },
  bold: { fontWeight: '700', color: colors.text },
  reach: { marginTop: -spacing.sm },
});
