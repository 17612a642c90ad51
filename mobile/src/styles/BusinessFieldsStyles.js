import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';

export default StyleSheet.create({
  logo: { width: 64, height: 64, borderRadius: radii.tile, borderWidth: 1, borderColor: colors.hairline },
  beside: { flex: 1 },
  logoLinks: { marginLeft: -spacing.xs, marginBottom: -spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.md / 2 },
  cell: { width: '50%', paddingHorizontal: spacing.md / 2 },
});
