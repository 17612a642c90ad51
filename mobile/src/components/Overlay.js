import { Modal, Platform, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { FullWindowOverlay } from 'react-native-screens';
import styles from '../styles/OverlayStyles';

/** Dims the app under a sheet or a dialog, and keeps that above the keyboard. */
export function Overlay({ label, onClose, style, children }) {
  function closeOnTap(event) {
    // Or a touch browser would go on to click whatever lay underneath.
    event.preventDefault();
    onClose();
  }
  const content = (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View style={[styles.stage, style]} accessibilityViewIsModal onAccessibilityEscape={onClose}>
        {/* Not a Pressable: a browser would give that the focus, and Enter would then close the overlay. */}
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={closeOnTap}
          style={styles.outside}
        />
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
