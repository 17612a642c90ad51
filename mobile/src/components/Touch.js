import { Pressable } from 'react-native';
import styles from '../styles/TouchStyles';

/** The base of everything pressable: it has a role and shows that it was pressed. */
export function Touch({ label, role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}
