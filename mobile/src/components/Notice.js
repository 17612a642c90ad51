import { View } from 'react-native';
import { tones } from '../constants/theme';
import styles from '../styles/NoticeStyles';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export function Notice({ tone = 'amber', icon, action, children }) {
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      {icon ? <Icon name={icon} size={18} color={tones[tone].ink} /> : null}
      <Text variant="caption" tone={tone} style={styles.message}>
        {children}
      </Text>
      {action ? <Button variant="link" {...action} /> : null}
    </View>
  );
}
