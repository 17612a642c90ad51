import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { colors } from '../../constants/theme';
import styles from '../../styles/FieldStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function Input({ label, invalid, prefix, suffix, onFocus, onBlur, style, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {prefix ? <Text style={styles.prefix}>{prefix}</Text> : null}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, prefix && styles.afterPrefix, props.multiline && styles.multiline, style]}
        {...props}
      />
      {suffix ? <Text style={styles.suffix}>{suffix}</Text> : null}
    </View>
  );
}

/** The face of a field whose value is picked and not typed. */
export function Picked({ text, placeholder, icon, invalid }) {
  return (
    <View style={[styles.box, styles.picked, invalid && styles.invalid]}>
      <Text style={[styles.pickedText, !text && styles.placeholder]}>{text || placeholder}</Text>
      {icon ? <Icon name={icon} size={18} /> : null}
    </View>
  );
}
