import { Children } from 'react';
import { View } from 'react-native';
import { spacing } from '../constants/theme';
import styles from '../styles/LayoutStyles';

export function Stack({ gap = 'md', style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, style]} {...props} />;
}

/** Children side by side at their own widths. */
export function Inline({ gap = 'sm', wrap, spread, style, ...props }) {
  return (
    <View
      style={[styles.inline, { gap: spacing[gap] }, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

/** Children side by side at equal widths. */
export function Columns({ children, gap = 'md' }) {
  return (
    <View style={[styles.columns, { gap: spacing[gap] }]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}
