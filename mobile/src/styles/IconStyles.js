import { StyleSheet } from 'react-native';
import { radii } from '../constants/theme';

export default StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
