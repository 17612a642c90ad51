import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT, colors, spacing } from '../constants/theme';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import styles from '../styles/ScreenStyles';
import { Form, FormFailure, RestoredNotice, RevealContext } from './Form';
import { Header, useInTab } from './Header';
import { Icon } from './Icon';
import { SyncBanner } from './SyncBanner';
import { Text } from './Text';
import { Touch } from './Touch';

/** The padding and width of the page, for a list that does its own scrolling. */
export const PageStyleContext = createContext(null);

// Room under a focused field for its error or its suggestions.
const FIELD_CLEARANCE = 72;

function ScrollingPage({ style, footerHeight, onRefresh, children }) {
  const scroller = useRef(null);
  const page = useRef(null);
  const refreshControl = usePullToRefresh(onRefresh);
  const reveal = useCallback((view) => {
    view.measureLayout(page.current, (_x, y) =>
      scroller.current?.scrollTo({ y: Math.max(y - spacing.xl, 0) }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      tabIndex={0}
      style={styles.fill}
    >
      <View ref={page} collapsable={false} style={style}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

function FloatingButton({ title, label = `Add ${title.toLowerCase()}`, icon = 'add', onPress }) {
  return (
    <Touch label={label} onPress={() => onPress()} style={styles.fab}>
      <Icon name={icon} size={22} color={colors.onPrimary} />
      <Text {...BAR_TEXT} variant="heading" style={styles.fabTitle}>
        {title}
      </Text>
    </Touch>
  );
}

export function Screen({ scroll = true, wide, top, footer, fab, form, onRefresh, children, ...header }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottom = useInTab() ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const { title } = header;
  useFocusEffect(useCallback(() => navigation.setOptions({ title }), [navigation, title]));

  const widthStyle = [styles.readable, wide && styles.wide];
  const docked = Boolean(footer || form?.failure);
  const clearance = docked ? 0 : bottom;
  const pageStyle = [
    widthStyle,
    styles.page,
    top && styles.underTop,
    { paddingBottom: clearance + (fab ? 88 : spacing.xl) },
  ];

  return (
    <View style={styles.screen}>
      <Form form={form}>
        <Header {...header} widthStyle={widthStyle} />
        <View style={widthStyle}>
          <SyncBanner />
          {top ? <View style={styles.top}>{top}</View> : null}
        </View>
        <View style={styles.fill}>
          {scroll ? (
            <ScrollingPage style={pageStyle} footerHeight={docked ? footerHeight : 0} onRefresh={onRefresh}>
              <RestoredNotice form={form} />
              {children}
            </ScrollingPage>
          ) : (
            <PageStyleContext value={pageStyle}>{children}</PageStyleContext>
          )}
          {fab ? (
            <View style={[styles.fabLayer, { bottom: clearance + spacing.lg }]}>
              <View style={[widthStyle, styles.fabRail]}>
                <FloatingButton {...fab} />
              </View>
            </View>
          ) : null}
        </View>
        {docked && (
          <KeyboardStickyView offset={{ opened: bottom }}>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottom)}
              style={[styles.dock, { paddingBottom: bottom }]}
            >
              <View style={[styles.readable, styles.footer]}>
                <FormFailure form={form} />
                {footer}
              </View>
            </View>
          </KeyboardStickyView>
        )}
      </Form>
    </View>
  );
}
