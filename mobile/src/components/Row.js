import { View } from 'react-native';
import styles from '../styles/RowStyles';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';
import { useFit } from './useFit';

/**
 * `trailing` is part of what is pressed; `actions` are buttons of their own beside it. With large text the
 * tile goes, and both drop under the words unless they are narrow.
 */
export function Row({
  icon,
  tone,
  title,
  subtitle,
  subtitleTone,
  trailing,
  actions,
  onPress,
  label,
  children,
}) {
  const Main = onPress ? Touch : View;
  const { cramped } = useFit();
  return (
    <View style={[styles.row, cramped && [styles.wrapping, actions && styles.clear]]}>
      <Main
        style={[styles.main, cramped && [styles.wrapping, styles.most]]}
        {...(onPress && { onPress, label })}
      >
        {icon && !cramped ? <IconTile icon={icon} tone={tone} /> : null}
        <View style={[styles.words, cramped && styles.most]}>
          <Text variant="strong">{title}</Text>
          {subtitle ? (
            <Text variant="caption" tone={subtitleTone}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {typeof trailing === 'string' ? <Text variant="label">{trailing}</Text> : trailing}
        {onPress && trailing === undefined && !actions ? <Icon name="chevron-forward" size={18} /> : null}
      </Main>
      {actions}
    </View>
  );
}

/** `items` are `[label, value, {strong, tone}?]`. A fact with no value is left out. */
export function Facts({ items }) {
  return (
    <View style={styles.facts}>
      {items
        .filter((item) => item && (item[1] || item[1] === 0))
        .map(([label, value, { strong, tone } = {}]) => (
          <View key={label} style={styles.fact}>
            <Text variant={strong ? 'heading' : 'caption'} style={styles.factLabel}>
              {label}
            </Text>
            <Text variant={strong ? 'heading' : 'body'} tone={tone} selectable style={styles.factValue}>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}
