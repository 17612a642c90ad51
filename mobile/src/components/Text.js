import { Text as NativeText } from 'react-native';
import { tones } from '../constants/theme';
import styles from '../styles/TextStyles';

export function Text({ variant = 'body', tone, center, style, ...props }) {
  return (
    <NativeText
      style={[styles[variant], tone && { color: tones[tone].ink }, center && styles.center, style]}
      {...props}
    />
  );
}
