import { useState } from 'react';
import { View } from 'react-native';
import { colors } from '../constants/theme';
import styles from '../styles/SheetStyles';
import { Icon } from './Icon';
import { toOptions } from './options';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touch } from './Touch';

const SEARCH_FROM = 16;

export function OptionList({ label, options, value, onChoose }) {
  if (options.length === 0) return <Text variant="caption">Nothing matches. Try fewer letters.</Text>;
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touch
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChoose(option.value)}
          style={styles.option}
        >
          <View style={styles.titles}>
            <Text variant={option.value === value ? 'strong' : 'body'}>{option.label}</Text>
            {option.note ? <Text variant="caption">{option.note}</Text> : null}
          </View>
          {option.value === value && <Icon name="checkmark" color={colors.action} />}
        </Touch>
      ))}
    </View>
  );
}

function OpenOptionSheet({ options, value, onChoose, ...sheet }) {
  const [query, setQuery] = useState('');
  const all = toOptions(options);
  const searchable = all.length >= SEARCH_FROM;
  return (
    <Sheet
      {...sheet}
      tall={searchable}
      top={searchable && <SearchBox placeholder="Search" onSearch={setQuery} />}
    >
      <OptionList
        label={sheet.title}
        options={all.filter((option) => option.label.toLowerCase().includes(query.toLowerCase()))}
        value={value}
        onChoose={(chosen) => {
          sheet.onClose();
          onChoose(chosen);
        }}
      />
    </Sheet>
  );
}

export function OptionSheet({ visible = true, ...props }) {
  return visible ? <OpenOptionSheet {...props} /> : null;
}
