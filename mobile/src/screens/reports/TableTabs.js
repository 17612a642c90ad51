import { View } from 'react-native';
import { Text, Touch } from '../../components';
import styles from '../../styles/ReportTableStyles';

/** The names of a report's tables, each `{key, title}`. They wrap, so that none hides past the edge. */
export function TableTabs({ tabs, chosen, onChoose }) {
  if (tabs.length === 1)
    return (
      <Text variant="strong" role="heading" aria-level={2} style={styles.title}>
        {tabs[0].title}
      </Text>
    );
  return (
    <View role="tablist" aria-label="Tables" style={styles.tabs}>
      {tabs.map(({ key, title }) => (
        <Touch
          key={key}
          role="tab"
          aria-selected={key === chosen}
          onPress={() => onChoose(key)}
          style={[styles.tab, key === chosen && styles.chosenTab]}
        >
          <Text variant="label" tone={key === chosen ? 'green' : undefined} center>
            {title}
          </Text>
        </Touch>
      ))}
    </View>
  );
}
