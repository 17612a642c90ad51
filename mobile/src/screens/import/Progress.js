import { View } from 'react-native';
import { Card, Text } from '../../components';
import styles from '../../styles/ImportProgressStyles';
import { enquiryCount } from './Outcome';

/** The file going up, and then, when `total` is given, its enquiries being added. */
export function Progress({ sent, added, total }) {
  const done = Math.min(added, total ?? 0);
  const [label, share] =
    total && (sent >= 1 || done > 0)
      ? [`Added ${done} of ${enquiryCount(total)}`, done / total]
      : [sent < 1 ? 'Sending the file…' : 'Reading the rows…', sent];
  const percent = Math.round(share * 100);
  return (
    <Card>
      <Text variant="strong">{label}</Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
}
