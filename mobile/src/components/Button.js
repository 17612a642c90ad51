import { ActivityIndicator, View } from 'react-native';
import { colors, tones } from '../constants/theme';
import { useSync } from '../context/SyncContext';
import styles from '../styles/ButtonStyles';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

const INKS = {
  primary: colors.onPrimary,
  secondary: colors.primary,
  danger: colors.danger,
  link: colors.link,
};

export function Button({
  title,
  label,
  icon,
  variant = 'primary',
  small,
  busy,
  disabled,
  why,
  onPress,
  style,
}) {
  const color = INKS[variant];
  return (
    <View style={style}>
      <Touch
        label={label}
        aria-busy={busy}
        disabled={Boolean(disabled || busy)}
        onPress={() => onPress()}
        style={[styles.button, small && styles.small, styles[variant]]}
      >
        {busy ? <ActivityIndicator color={color} aria-hidden /> : null}
        {icon && !busy ? <Icon name={icon} color={color} /> : null}
        <Text variant={small || variant === 'link' ? 'strong' : 'heading'} style={[styles.title, { color }]}>
          {title}
        </Text>
      </Touch>
      {disabled && why ? (
        <Text variant="small" center style={styles.why}>
          {why}
        </Text>
      ) : null}
    </View>
  );
}

/** A button for what only the server can do. Offline it is disabled and says so. */
export function OnlineButton({ offline = 'Needs a connection', ...props }) {
  const { online } = useSync();
  return <Button {...props} {...(!online && { disabled: true, why: offline })} />;
}

export function IconButton({ icon, label, tone, caption, color, disabled, onPress }) {
  return (
    <Touch label={label ?? caption} disabled={disabled} onPress={() => onPress()} style={styles.iconButton}>
      {tone ? (
        <IconTile icon={icon} tone={tone} size={caption ? 48 : 42} />
      ) : (
        <Icon name={icon} size={22} color={color ?? tones.slate.ink} />
      )}
      {caption ? <Text variant="small">{caption}</Text> : null}
    </Touch>
  );
}
