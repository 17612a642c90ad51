import { Pressable } from 'react-native';
import styles from '../styles/TouchStyles';

/** The base of everything pressable: it has a role and shows that it was pressed. */
export function Touch({ label, role = 'button', disabled, style, ...props }) {
  // In a browser only buttons answer Space by themselves; switches, radios and tabs must too.
  function pressOnSpace(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    props.onPress();
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}
