import { groupDigits } from '@bilty/domain/money.js';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import styles from '../styles/ChipsStyles';
import { toOptions } from './options';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touch } from './Touch';
import { useFit } from './useFit';

export function Chip({ title, selected, ...props }) {
  return (
    <Touch style={styles.target} {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text style={[styles.title, selected && styles.selectedTitle]}>{title}</Text>
      </View>
    </Touch>
  );
}

/** One line that scrolls sideways. In a wide window, where a mouse could not scroll it, it wraps. */
export function ChipStrip({ children, ...group }) {
  if (useFit().roomy) return <ChipRows {...group}>{children}</ChipRows>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.strip}
    >
      <View {...group} style={styles.chips}>
        {children}
      </View>
    </ScrollView>
  );
}

export function ChipRows(props) {
  return <View {...props} style={[styles.chips, styles.wrap]} />;
}

export function Chips({ options, value, onChange, label, scroll, limit, clearable }) {
  const [moreOpen, setMoreOpen] = useState(false);
  const all = toOptions(options);
  // A value that the options no longer hold, such as a removed source, still shows as chosen.
  if (value && !all.some((option) => option.value === value)) all.push({ value, label: String(value) });
  const shown = all.filter((option, index) => !limit || index < limit || option.value === value);
  const Group = scroll ? ChipStrip : ChipRows;

  return (
    <View>
      <Group role="radiogroup" aria-label={label}>
        {shown.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            selected={option.value === value}
            title={option.count === undefined ? option.label : `${option.label} ${groupDigits(option.count)}`}
            onPress={() => onChange(clearable && option.value === value ? null : option.value)}
          />
        ))}
        {shown.length < all.length && (
          <Chip title="More" label={`More: ${label}`} onPress={() => setMoreOpen(true)} />
        )}
      </Group>
      <OptionSheet
        visible={moreOpen}
        title={label}
        options={all}
        value={value}
        onChoose={onChange}
        onClose={() => setMoreOpen(false)}
      />
    </View>
  );
}
