import { View } from 'react-native';
import styles from '../../styles/FieldStyles';
import { Text } from '../Text';

export function FieldFrame({ ref, label, hideLabel, error, warning, hint, children }) {
  const note = warning ?? hint;
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {label && !hideLabel ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="caption" tone="red" role="alert">
          {error}
        </Text>
      ) : null}
      {note && !error ? (
        <Text variant="caption" tone={warning ? 'amber' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}
