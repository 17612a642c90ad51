import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

export default StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  rows: { gap: 0, paddingVertical: 2 },
  rowsTitle: { paddingTop: spacing.md },
  section: { gap: spacing.sm },
  sectionHead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: 2,
  },
  sectionTitle: { flex: 1 },
  // The link keeps its full touch height without making the heading taller.
  sectionLink: { marginVertical: -spacing.md },
  figure: { flexGrow: 1, gap: 2, padding: spacing.md },
  longFigure: { fontSize: 17 },
});
