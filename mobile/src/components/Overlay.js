import { Modal, Platform, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FullWindowOverlay } from 'react-native-screens';
import styles from '../styles/OverlayStyles';

/** Dims the app under a sheet or a dialog, and keeps that above the keyboard. */
export function Overlay({ label, onClose, style, children }) {
  const content = (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View style={[styles.stage, style]} accessibilityViewIsModal onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
  // iOS cannot present a Modal while another is up or leaving, as when a menu leads to a dialog.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
