import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator } from 'react-native';
import { Text, Touch } from '../../components';
import { colors } from '../../constants/theme';
import styles from '../../styles/SignInStyles';

export function GradientButton({ title, busy, onPress }) {
  return (
    <Touch aria-busy={busy} disabled={busy} onPress={() => onPress()}>
      <LinearGradient
        colors={[colors.action, colors.primary]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.gradient}
      >
        {busy ? <ActivityIndicator color={colors.onPrimary} aria-hidden /> : null}
        <Text variant="heading" style={styles.gradientTitle}>
          {title}
        </Text>
      </LinearGradient>
    </Touch>
  );
}
