import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors, tones } from '../constants/theme';
import styles from '../styles/IconStyles';

/** Icons are decoration: the control around one carries the label. */
export function Icon({ name, size = 20, color = colors.muted }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

export function IconTile({ icon, tone = 'green', size = 40 }) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={size / 2} color={tones[tone].ink} />
    </View>
  );
}
