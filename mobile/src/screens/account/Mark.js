import { Image } from 'react-native';
import styles from '../../styles/SignInStyles';

export function Mark() {
  return <Image source={require('../../../assets/mark.png')} alt="" aria-hidden style={styles.mark} />;
}
