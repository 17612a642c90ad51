import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../constants/theme';

export default StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  title: { paddingTop: spacing.md },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.card },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.hairline,
  },
  chosenTab: { borderBottomColor: colors.action },
  waiting: { opacity: 0.5 },
  nothing: { paddingVertical: spacing.md },
  shrinking: { flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  entry: { justifyContent: 'center', minHeight: sizes.touch, paddingVertical: spacing.sm },
  cells: { flexDirection: 'row' },
  cell: { justifyContent: 'center' },
  later: { paddingLeft: spacing.xs },
  apart: { paddingLeft: spacing.md },
  pinned: { zIndex: 1, backgroundColor: colors.surface },
  heading: { minHeight: sizes.touch, justifyContent: 'center' },
  // With its cell's own padding, this keeps two headings from reading as one.
  numberHeading: { paddingLeft: 6 },
  value: { fontSize: 14, lineHeight: 19, fontVariant: ['tabular-nums'] },
  right: { textAlign: 'right' },
  link: { fontWeight: '700', color: colors.link },
  bold: { fontWeight: '700', color: colors.text },
  aside: { alignItems: 'flex-end' },
});
