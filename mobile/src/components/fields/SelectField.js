import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useField } from '../../hooks/useField';
import styles from '../../styles/FieldStyles';
import { Button } from '../Button';
import { toOptions } from '../options';
import { Sheet } from '../Sheet';
import { PickButton } from './ChoiceFields';
import { FieldFrame } from './FieldFrame';

/** The platform's own picker, for a short list. On iOS it is a tall wheel, so it opens in a sheet. */
export function SelectField({ name, label, hideLabel, hint, options, none, onValue }) {
  const { value, onChange, error, frameRef } = useField(name, onValue);
  const [open, setOpen] = useState(false);
  const listed = toOptions(options);
  const chosen = listed.find((option) => option.value === value);
  const all = none || !chosen ? [{ value: null, label: none ?? 'Choose' }, ...listed] : listed;
  const onWheel = Platform.OS === 'ios';

  // A browser's select answers with text, so the choice is read by its position.
  const picker = (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={String(chosen ? value : null)}
      onValueChange={(_text, index) => onChange(all[index].value)}
      style={!onWheel && styles.select}
    >
      {all.map((option) => (
        <Picker.Item key={String(option.value)} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame ref={frameRef} {...{ label, hideLabel, error, hint }}>
      {onWheel ? (
        <>
          <PickButton
            label={label}
            text={chosen?.label}
            placeholder={none}
            invalid={Boolean(error)}
            onPress={() => setOpen(true)}
          />
          <Sheet
            visible={open}
            title={label}
            onClose={() => setOpen(false)}
            footer={<Button title="Done" onPress={() => setOpen(false)} />}
          >
            {picker}
          </Sheet>
        </>
      ) : (
        <View style={[styles.box, styles.selectBox, error && styles.invalid]}>{picker}</View>
      )}
    </FieldFrame>
  );
}
