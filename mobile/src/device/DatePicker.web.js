import { ist, toIso } from '@bilty/domain/days.js';
import { useState } from 'react';
import { View } from 'react-native';
import { colors, radii, spacing, type } from '../constants/theme';

const COVER = {
  ...type.input,
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${spacing.xs}px 0 ${spacing.md}px`,
  border: `1px solid ${colors.action}`,
  borderRadius: radii.field,
  outline: 'none',
  background: colors.surface,
  fontFamily: 'system-ui, sans-serif',
  cursor: 'pointer',
};

/** The browser's own input lies unseen over the field's face, and shows itself to a keyboard user. */
export function DatePicker({
  label,
  value,
  onChange,
  withTime,
  min = '2000-01-01',
  max = '2099-12-31',
  children,
}) {
  const [typing, setTyping] = useState(false);
  const shown = value && withTime ? ist(value).format('YYYY-MM-DDTHH:mm') : value;
  const read = (text) => (withTime ? toIso(`${text}+05:30`) : text);
  return (
    <View>
      {children}
      <input
        type={withTime ? 'datetime-local' : 'date'}
        aria-label={label}
        value={shown ?? ''}
        min={withTime ? `${min}T00:00` : min}
        max={withTime ? `${max}T23:59` : max}
        onChange={({ target }) => onChange(target.value ? read(target.value) : null)}
        onClick={({ target }) => target.showPicker()}
        onKeyUp={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        style={{ ...COVER, opacity: typing ? 1 : 0 }}
      />
    </View>
  );
}
