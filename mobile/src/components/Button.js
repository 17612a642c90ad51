import { ActivityIndicator, View } from 'react-native';
import { BAR_TEXT, colors, tones } from '../constants/theme';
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
  // The spinner lies over the words, so that a busy button keeps its size.
  const color = busy ? 'transparent' : INKS[variant];
  return (
    <View style={style}>
      <Touch
        label={label}
        aria-busy={busy}
        disabled={Boolean(disabled || busy)}
        onPress={() => onPress()}
        style={[styles.button, small && styles.small, styles[variant]]}
      >
        {icon ? <Icon name={icon} color={color} /> : null}
        <Text
          {...BAR_TEXT}
          variant={small || variant === 'link' ? 'strong' : 'heading'}
          style={[styles.title, { color }]}
        >
          {title}
        </Text>
        {busy ? <ActivityIndicator color={INKS[variant]} aria-hidden style={styles.spinner} /> : null}
      </Touch>
      {disabled && why ? (
        <Text {...BAR_TEXT} variant="small" center style={styles.why}>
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
      {caption ? (
        <Text {...BAR_TEXT} variant="small">
          {caption}
        </Text>
      ) : null}
    </Touch>
  );
}
