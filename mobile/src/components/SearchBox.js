import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';
import { colors } from '../constants/theme';
import styles from '../styles/SearchBoxStyles';
import { IconButton } from './Button';
import { Icon } from './Icon';

const PAUSE_MS = 150;

/** Holds its own text and reports it after a pause, as work that can wait, so a slow list never holds up a key. */
export function SearchBox({ placeholder, label = 'Search', initial = '', onSearch, autoFocus }) {
  const [text, setText] = useState(initial);
  const report = useEffectEvent((query) => startTransition(() => onSearch(query)));

  useEffect(() => {
    const timer = setTimeout(() => report(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <View style={styles.box}>
      <Icon name="search-outline" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={text}
        onChangeText={setText}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        maxLength={100}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {text ? <IconButton icon="close-circle" label="Clear search" onPress={() => setText('')} /> : null}
    </View>
  );
}
