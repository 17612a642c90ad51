import { View } from 'react-native';
import DottedList from 'react-native-timeline-flatlist';
import { colors } from '../constants/theme';
import styles from '../styles/TimelineStyles';
import { Text } from './Text';

// The library's own event view wraps each entry in a disabled button, which would disable links inside it.
class Dotted extends DottedList {
  _renderEvent(entry, index) {
    const last = index === this.props.data.length - 1;
    return (
      <View style={[styles.entry, last && styles.lastEntry]}>
        {entry.title ? <Text variant="strong">{entry.title}</Text> : null}
        {entry.note ? <Text selectable>{entry.note}</Text> : null}
        {entry.subtitle ? <Text variant="caption">{entry.subtitle}</Text> : null}
        {entry.content}
      </View>
    );
  }
}

const renderDot = (_entry, index) => (
  <View style={[styles.dot, index === 0 && { backgroundColor: colors.primary }]} />
);

/** `entries` are `{title, note, subtitle, content}`, newest first. */
export function Timeline({ entries }) {
  return (
    <Dotted
      data={entries}
      isUsingFlatlist={false}
      showTime={false}
      renderCircle={renderDot}
      style={styles.timeline}
      rowContainerStyle={styles.row}
    />
  );
}
