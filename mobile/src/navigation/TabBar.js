import { View } from 'react-native';
import { Icon, Text, Touch } from '../components';
import { colors } from '../constants/theme';
import styles from '../styles/TabBarStyles';
import { TAB_ICONS } from './routes';

/** Six labels fit a 360-wide phone only when each tab is as wide as its word needs. */
export function TabBar({ state, navigation, insets }) {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name, params }, index) => {
          const selected = index === state.index;
          const color = selected ? colors.primary : colors.muted;
          return (
            <Touch
              key={key}
              role="tab"
              label={name}
              aria-selected={selected}
              onPress={() => navigation.navigate(name, params)}
              style={styles.tab}
            >
              <Icon
                name={selected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={22}
                color={color}
              />
              <Text
                variant="small"
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={selected && styles.selected}
              >
                {name}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}
