import { suggestCities, usualCityName } from '@bilty/domain/cities.js';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useHeld } from '../../services/reads';
import { Chip, ChipStrip } from '../Chips';
import { Columns, Stack } from '../Layout';
import { TextField } from './TextFields';

// A browser blurs the field as a suggestion is pressed; the suggestion must outlast that.
const LINGER_MS = 250;

/** The cities of these enquiries, the most used first. */
function citiesByUse(enquiries) {
  const uses = new Map();
  for (const city of enquiries.flatMap((enquiry) => [enquiry.fromCity, enquiry.toCity]).filter(Boolean)) {
    uses.set(city, (uses.get(city) ?? 0) + 1);
  }
  return [...new Set([...uses].sort((a, b) => b[1] - a[1]).map(([city]) => usualCityName(city)))];
}

function Suggestions({ field: { name, label }, onChoose, ...focusing }) {
  const typed = useWatch({ name }) ?? '';
  const enquiries = useHeld('enquiries');
  const own = useMemo(() => citiesByUse(enquiries), [enquiries]);
  const cities = suggestCities(typed, own).filter((city) => city !== typed);
  if (cities.length === 0) return null;
  return (
    <ChipStrip role="group" aria-label={`Suggested cities: ${label}`}>
      {cities.map((city) => (
        <Chip key={city} title={city} onPress={() => onChoose(city)} {...focusing} />
      ))}
    </ChipStrip>
  );
}

/** City fields side by side. Suggestions for the one in use run under them all; any text is allowed. */
export function CityFields({ fields }) {
  const { setValue } = useFormContext();
  const [nameInUse, setNameInUse] = useState(null);
  const inUse = fields.find(({ name }) => name === nameInUse);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  function suggestFor(name) {
    clearTimeout(timer.current);
    setNameInUse(name);
  }

  const leave = (name) => () => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setNameInUse((latest) => (latest === name ? null : latest)), LINGER_MS);
  };

  function choose(city) {
    setValue(inUse.name, city, { shouldDirty: true });
    inUse.onValue?.(city);
    setNameInUse(null);
    inUse.onSubmitEditing?.();
  }

  return (
    <Stack gap="xs">
      <Columns>
        {fields.map((field) => (
          <TextField
            key={field.name}
            placeholder="City"
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="off"
            {...field}
            onFocus={() => suggestFor(field.name)}
            onBlur={leave(field.name)}
            onValue={(text) => {
              suggestFor(field.name);
              field.onValue?.(text);
            }}
          />
        ))}
      </Columns>
      {inUse && (
        <Suggestions
          field={inUse}
          onChoose={choose}
          onFocus={() => suggestFor(inUse.name)}
          onBlur={leave(inUse.name)}
        />
      )}
    </Stack>
  );
}
