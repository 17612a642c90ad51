import { dayOf } from '@bilty/domain/days.js';
import { presetRange, RANGE_PRESETS } from '@bilty/domain/ranges.js';
import { useWindowDimensions } from 'react-native';
import { Chips, Columns, DateInput, FieldFrame, Stack } from '../../components';
import { useNow } from '../../services/reads';

const CUSTOM = 'custom';
const ROOM_FOR_ALL = 1000;
const USUAL = ['this_month', 'last_month'];

const RANGES = [
  ...[...new Set([...USUAL, ...Object.keys(RANGE_PRESETS)])].map((value) => ({
    value,
    label: RANGE_PRESETS[value].label,
  })),
  { value: CUSTOM, label: 'Custom' },
];

const DAYS = [
  { value: 'today', label: 'Today' },
  { value: 'last_month', label: 'End of last month' },
  { value: CUSTOM, label: 'Custom' },
];

/** `onChange` gets the parameters that differ. `errors` are by field. */
export function RangeChoice({ definition: { range: usual, asOfDay }, scope, errors, onChange }) {
  const today = dayOf(useNow());
  const chosen = scope.from || scope.to ? CUSTOM : (scope.range ?? usual);
  const { width, fontScale } = useWindowDimensions();
  // On a phone, a range chosen under More takes the place of a usual one, so that the chips keep to a line.
  const usualShown = USUAL.length - (USUAL.includes(chosen) ? 0 : 1);

  function choose(range) {
    if (range === chosen) return;
    const days = range === CUSTOM && presetRange(chosen in RANGE_PRESETS ? chosen : usual, today);
    onChange({ range: days ? undefined : range, from: days.from, to: days.to });
  }

  const dayInput = (name, label) => (
    <FieldFrame label={label} error={errors?.[name]}>
      <DateInput
        label={label}
        value={scope[name]}
        invalid={Boolean(errors?.[name])}
        onChange={(day) => onChange({ [name]: day, ...(asOfDay && { from: day }) })}
      />
    </FieldFrame>
  );

  return (
    <Stack gap="sm">
      <Chips
        label="Range"
        options={asOfDay ? DAYS : RANGES}
        limit={asOfDay || width / fontScale >= ROOM_FOR_ALL ? undefined : usualShown}
        value={chosen}
        onChange={choose}
      />
      {chosen === CUSTOM && (
        <Columns>
          {!asOfDay && dayInput('from', 'First day')}
          {dayInput('to', asOfDay ? 'Owed on' : 'Last day')}
        </Columns>
      )}
    </Stack>
  );
}
