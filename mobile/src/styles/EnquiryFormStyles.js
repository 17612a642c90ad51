import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  message: { height: 180 },
});
