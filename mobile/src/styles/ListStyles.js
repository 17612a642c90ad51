import { Platform, StyleSheet } from 'react-native';

export default StyleSheet.create({
  // A browser holds what is on show in place. Holding the end, it would race past each row that is added.
  end: Platform.select({ web: { overflowAnchor: 'none' }, default: {} }),
});
