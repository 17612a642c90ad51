import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  addition: { flexGrow: 1, flexBasis: '45%' },
});
