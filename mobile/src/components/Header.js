import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT, colors, sizes, spacing } from '../constants/theme';
import styles from '../styles/HeaderStyles';
import { Icon } from './Icon';
import { MenuSheet } from './Sheet';
import { Text } from './Text';
import { Touch } from './Touch';

export const useInTab = () => useContext(BottomTabBarHeightContext) !== undefined;

function HeaderButton({ icon, label, badge, onPress }) {
  return (
    <Touch label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color={colors.onPrimary} />
      {badge ? <View style={styles.badge} /> : null}
    </Touch>
  );
}

export function Header({
  title,
  subtitle,
  overline,
  pill,
  actions = [],
  menu = [],
  search,
  onBack,
  widthStyle,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const inTab = useInTab();
  const [menuOpen, setMenuOpen] = useState(false);
  const buttons = [
    ...actions,
    menu.some(Boolean) && {
      icon: 'ellipsis-horizontal',
      label: 'More actions',
      onPress: () => setMenuOpen(true),
    },
  ].filter(Boolean);
  const back = onBack ?? (!inTab && navigation.canGoBack() && navigation.goBack);
  const align = back && styles.centered;

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <View style={[styles.inner, widthStyle]}>
        <View style={styles.bar}>
          {back ? <HeaderButton icon="arrow-back" label="Back" onPress={back} /> : null}
          <View style={styles.titles}>
            {overline ? (
              <Text {...BAR_TEXT} style={styles.note}>
                {overline}
              </Text>
            ) : null}
            <Text
              {...BAR_TEXT}
              variant="title"
              role="heading"
              aria-level={1}
              numberOfLines={2}
              style={[styles.title, align]}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text {...BAR_TEXT} numberOfLines={2} style={[styles.note, align]}>
                {subtitle}
              </Text>
            ) : null}
            {pill ? (
              <Text {...BAR_TEXT} style={styles.pill}>
                {pill}
              </Text>
            ) : null}
          </View>
          {buttons.map((button) => (
            <HeaderButton key={button.label} {...button} />
          ))}
          {back && buttons.length === 0 ? <View style={{ width: sizes.touch }} /> : null}
        </View>
        {search}
      </View>
      <MenuSheet visible={menuOpen} title={title} actions={menu} onClose={() => setMenuOpen(false)} />
    </View>
  );
}
