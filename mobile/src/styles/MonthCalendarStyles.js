import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../constants/theme';

export const calendarTheme = { calendarBackground: colors.surface, weekVerticalMargin: 0 };

export default StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touch },
  week: { flexDirection: 'row', justifyContent: 'space-around' },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  weekday: { flex: 1 },
  day: {
    width: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  today: { backgroundColor: tones.green.tint },
  selected: { backgroundColor: colors.primary },
  selectedText: { color: colors.onPrimary },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  planned: { backgroundColor: colors.action },
  overdue: { backgroundColor: colors.danger },
  selectedDot: { backgroundColor: colors.onPrimary },
});
