import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { BAR_TEXT, spacing, tones } from '../constants/theme';
import styles from '../styles/ToastStyles';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_MESSAGE = 48;

function Message({ text1, isVisible, props: { icon, tone, action } }) {
  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.toast, text1.length > SHORT_MESSAGE && styles.long]}>
      <Icon name={icon} size={22} color={tones[tone].ink} />
      <Text {...BAR_TEXT} variant="strong" style={styles.message}>
        {text1}
      </Text>
      {action ? (
        <Button
          variant="link"
          title={action.title}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      ) : null}
    </View>
  );
}

const CONFIG = { message: (params) => <Message {...params} /> };

// Except on iOS the library animates in JavaScript, and its own spring keeps that thread busy for a second.
const ANIMATION = { enter: { type: 'timing', duration: 120 }, exit: { type: 'timing', duration: 0 } };

const shower = (icon, tone, ms) => (message, action) => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    visibilityTime: action ? 6000 : ms,
    props: { icon, tone, action },
  });
};

export const toast = {
  success: shower('checkmark-circle', 'green', 2200),
  info: shower('information-circle', 'blue', 4000),
  error: shower('alert-circle', 'red', 6000),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={CONFIG} animationConfig={ANIMATION} topOffset={insets.top + spacing.sm} />;
}
