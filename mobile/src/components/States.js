import { ActivityIndicator, View } from 'react-native';
import { colors } from '../constants/theme';
import styles from '../styles/StatesStyles';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Screen } from './Screen';
import { Text } from './Text';

export function Loading() {
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.primary} aria-label="Loading" />
    </View>
  );
}

export function Empty({ icon = 'file-tray-outline', tone, message, action }) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Text center>{message}</Text>
      {action ? <Button small icon="add" {...action} style={styles.action} /> : null}
    </View>
  );
}

/** Refusals that asking again would not change. */
const REFUSAL_ICONS = { 403: 'lock-closed-outline', 404: 'search-outline' };

export function Failed({ error, onRetry }) {
  const icon = REFUSAL_ICONS[error?.status];
  if (icon && !error.temporary) return <Empty icon={icon} tone="amber" message={error.message} />;
  return (
    <Empty
      icon="cloud-offline-outline"
      tone="amber"
      message={error?.message ?? 'This could not be loaded.'}
      action={{ title: 'Retry', icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}

/**
 * Calls `children` with the record or data of a read once there is some. With `title` it stands for
 * a whole screen, and waits under a header of its own.
 */
export function Loaded({ result, title, children }) {
  const value = result.record ?? result.data;
  if (value) return children(value);
  const state =
    result.status === 'loading' ? <Loading /> : <Failed error={result.error} onRetry={result.refresh} />;
  return title ? <Screen title={title}>{state}</Screen> : state;
}
