import { atTime, dayOf, endOfDay, MINUTE, startOfDay, toIso } from '@bilty/domain/days.js';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Touch } from '../components/Touch';
import { colors } from '../constants/theme';

const timeZoneName = 'Asia/Kolkata';

function startingDate({ value, withTime, min, max }) {
  if (value) return new Date(withTime ? value : atTime(value, 12));
  const today = dayOf(Date.now());
  if (min > today) return new Date(atTime(min, 12));
  return max < today ? new Date(atTime(max, 12)) : new Date();
}

/** Opens the phone's picker on the IST clock. iOS has no dialog of its own, so it borrows `Panel`. */
export function DatePicker({ label, text, onChange, Panel, children, ...choice }) {
  const { withTime, min, max } = choice;
  const [turning, setTurning] = useState(null);
  const range = {
    minimumDate: min ? new Date(startOfDay(min)) : undefined,
    maximumDate: max ? new Date(endOfDay(max) - 1) : undefined,
  };

  function choose(date) {
    const ms = date.getTime();
    setTurning(null);
    onChange(withTime ? toIso(ms - (ms % MINUTE)) : dayOf(ms));
  }

  function askAndroid(options, then) {
    DateTimePickerAndroid.open({ ...options, timeZoneName, onValueChange: (_event, date) => then(date) });
  }

  function open() {
    Keyboard.dismiss();
    const value = startingDate(choice);
    if (Platform.OS === 'ios') return setTurning(value);
    const askTime = (date) => askAndroid({ mode: 'time', value: date }, choose);
    return askAndroid({ mode: 'date', value, ...range }, withTime ? askTime : choose);
  }

  return (
    <>
      <Touch label={`${label}: ${text || 'not set'}`} onPress={open}>
        {children}
      </Touch>
      {turning && (
        <Panel title={label} onDone={() => choose(turning)} onClose={() => setTurning(null)}>
          <NativePicker
            mode={withTime ? 'datetime' : 'date'}
            display={withTime ? 'spinner' : 'inline'}
            value={turning}
            timeZoneName={timeZoneName}
            themeVariant="light"
            accentColor={colors.action}
            onValueChange={(_event, date) => setTurning(date)}
            {...range}
          />
        </Panel>
      )}
    </>
  );
}
