import { useEffect, useState } from 'react';
import { Animated, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';
import styles from '../styles/SheetStyles';
import { IconButton } from './Button';
import { Form, FormFailure, RevealContext } from './Form';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Text } from './Text';

function OpenSheet({ title, subtitle, top, footer, form, tall, onClose, children }) {
  const insets = useSafeAreaInsets();
  const [drop] = useState(() => new Animated.Value(48));

  useEffect(() => {
    Animated.timing(drop, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [drop]);

  return (
    <Overlay label={title} onClose={onClose} style={[styles.stage, { paddingTop: insets.top + spacing.xl }]}>
      <Animated.View
        style={[
          styles.sheet,
          tall && styles.tall,
          { paddingBottom: insets.bottom + spacing.md, transform: [{ translateY: drop }] },
        ]}
      >
        <View style={styles.head}>
          <View style={styles.titles}>
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          </View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <RevealContext value={null}>
          <Form form={form}>
            {top ? <View style={styles.band}>{top}</View> : null}
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer ? (
              <View style={styles.band}>
                <FormFailure form={form} />
                {footer}
              </View>
            ) : null}
          </Form>
        </RevealContext>
      </Animated.View>
    </Overlay>
  );
}

export function Sheet({ visible = true, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}

/** `actions` are `{icon, tone, title, subtitle, onPress}`; false entries are left out. */
export function MenuSheet({ actions, ...sheet }) {
  return (
    <Sheet {...sheet}>
      <View>
        {actions.filter(Boolean).map(({ onPress, ...row }) => (
          <Row
            key={row.title}
            trailing={null}
            {...row}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
