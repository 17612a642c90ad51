import { suggestCities, usualCityName } from '@bilty/domain/cities.js';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { useHeld } from '../../services/reads';
import styles from '../../styles/FieldStyles';
import { Chip } from '../Chips';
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

function Suggestions({ name, onChoose }) {
  const typed = useWatch({ name }) ?? '';
  const enquiries = useHeld('enquiries');
  const own = useMemo(() => citiesByUse(enquiries), [enquiries]);
  const cities = suggestCities(typed, own).filter((city) => city !== typed);
  if (cities.length === 0) return null;
  return (
    <ScrollView
      horizontal
      tabIndex={-1}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.suggestions}
    >
      {cities.map((city) => (
        <Chip key={city} title={city} tabIndex={-1} onPress={() => onChoose(city)} />
      ))}
    </ScrollView>
  );
}

/** Suggests cities while it has the focus; any text is allowed. */
export function CityField({ name, onValue, ...props }) {
  const { setValue } = useFormContext();
  const [suggesting, setSuggesting] = useState(false);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  function suggest() {
    clearTimeout(timer.current);
    setSuggesting(true);
  }

  function choose(city) {
    setValue(name, city, { shouldDirty: true });
    onValue?.(city);
    setSuggesting(false);
  }

  return (
    <TextField
      name={name}
      placeholder="City"
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="off"
      onFocus={suggest}
      onBlur={() => {
        timer.current = setTimeout(() => setSuggesting(false), LINGER_MS);
      }}
      onValue={(text) => {
        suggest();
        onValue?.(text);
      }}
      {...props}
    >
      {suggesting && <Suggestions name={name} onChoose={choose} />}
    </TextField>
  );
}
