import { formatDay, formatWhen, dayOf } from '@bilty/domain/days.js';
import { View } from 'react-native';
import { DatePicker } from '../../device/DatePicker';
import { useField } from '../../hooks/useField';
import { useNow } from '../../services/reads';
import styles from '../../styles/FieldStyles';
import { Button, IconButton } from '../Button';
import { Sheet } from '../Sheet';
import { FieldFrame } from './FieldFrame';
import { Picked } from './Input';

function Panel({ title, onDone, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose} footer={<Button title="Done" onPress={onDone} />}>
      {children}
    </Sheet>
  );
}

/** A day, or with `withTime` an instant, outside a form. `min` and `max` are days. */
export function DateInput({
  label,
  value,
  onChange,
  withTime,
  min,
  max,
  clearable,
  invalid,
  placeholder = 'Choose',
}) {
  const now = useNow();
  const text = value && (withTime ? formatWhen(value, now) : formatDay(value, dayOf(now)));
  const canClear = Boolean(clearable && value);
  return (
    <View>
      <DatePicker {...{ label, value, text, onChange, withTime, min, max, Panel }}>
        <Picked
          text={text}
          placeholder={placeholder}
          icon={canClear ? null : 'calendar-outline'}
          invalid={invalid}
        />
      </DatePicker>
      {canClear && (
        <View style={styles.clear}>
          <IconButton icon="close-circle" label="Clear the date" onPress={() => onChange(null)} />
        </View>
      )}
    </View>
  );
}

export function DateField({ name, label, hideLabel, hint, warning, onValue, ...input }) {
  const { value, onChange, error, frameRef } = useField(name, onValue);
  return (
    <FieldFrame ref={frameRef} {...{ label, hideLabel, error, warning, hint }}>
      <DateInput label={label} value={value} onChange={onChange} invalid={Boolean(error)} {...input} />
    </FieldFrame>
  );
}

export function DateTimeField(props) {
  return <DateField withTime {...props} />;
}
