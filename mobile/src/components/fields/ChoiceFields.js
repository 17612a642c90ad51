import { STATES } from '@bilty/domain/states.js';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useField } from '../../hooks/useField';
import { useMembers } from '../../services/reads';
import styles from '../../styles/FieldStyles';
import { Chips } from '../Chips';
import { toOptions } from '../options';
import { OptionSheet } from '../OptionSheet';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { FieldFrame } from './FieldFrame';
import { Picked } from './Input';

export function PickButton({ label, text, placeholder = 'Choose', invalid, onPress }) {
  return (
    <Touch
      label={`${label}: ${text || placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <Picked text={text} placeholder={placeholder} icon="chevron-down" invalid={invalid} />
    </Touch>
  );
}

/** `none` names an extra first option that empties the field. */
export function SheetField({ name, label, hideLabel, hint, options, placeholder, none, onValue }) {
  const { value, onChange, error, frameRef } = useField(name, onValue);
  const [open, setOpen] = useState(false);
  const all = toOptions(options);
  return (
    <FieldFrame ref={frameRef} {...{ label, hideLabel, error, hint }}>
      <PickButton
        label={label}
        text={all.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? none}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        title={label}
        options={none ? [{ value: null, label: none }, ...all] : all}
        value={value ?? null}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </FieldFrame>
  );
}

const STATE_OPTIONS = STATES.map(({ code, name }) => ({ value: code, label: name }));

export function StateField(props) {
  return <SheetField name="stateCode" label="State" options={STATE_OPTIONS} {...props} />;
}

export function MemberField({ except, ...props }) {
  const options = useMembers()
    .filter((member) => member.active && member.id !== except)
    .map((member) => ({ value: member.id, label: member.name }));
  return <SheetField label="Assigned to" options={options} {...props} />;
}

export function ChipsField({ name, label, hideLabel, hint, warning, onValue, ...chips }) {
  const { value, onChange, error, frameRef } = useField(name, onValue);
  return (
    <FieldFrame ref={frameRef} {...{ label, hideLabel, error, warning, hint }}>
      <View style={styles.chips}>
        <Chips label={label} value={value} onChange={onChange} {...chips} />
      </View>
    </FieldFrame>
  );
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function Toggle({ label, hint, value, onChange }) {
  return (
    <Touch
      role="switch"
      label={label}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      <View style={styles.toggleWords}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touch>
  );
}

export function SwitchField({ name, onValue, ...toggle }) {
  const { value, onChange, error, frameRef } = useField(name, onValue);
  return (
    <FieldFrame ref={frameRef} error={error}>
      <Toggle value={value} onChange={onChange} {...toggle} />
    </FieldFrame>
  );
}
