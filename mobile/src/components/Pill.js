import { View } from 'react-native';
import { tones } from '../constants/theme';
import styles from '../styles/PillStyles';
import { Text } from './Text';

export function Pill({ label, tone = 'slate' }) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      <Text variant="small" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function StatusPill({ table, status }) {
  return <Pill label={table[status].label} tone={table[status].tone} />;
}
