import { StyleSheet } from 'react-native';
import { type } from '../constants/theme';

export default StyleSheet.create({
  ...type,
  center: { textAlign: 'center' },
});
