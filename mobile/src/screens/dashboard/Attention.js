import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, Icon, Row, Text, Touch } from '../../components';
import { openFigure } from '../../components/openFigure';
import { tones } from '../../constants/theme';
import styles from '../../styles/AttentionStyles';

const TILES = {
  overdue: { icon: 'alert-circle-outline', tone: 'red' },
  not_contacted: { icon: 'call-outline', tone: 'amber' },
  expiring: { icon: 'hourglass-outline', tone: 'purple' },
  not_invoiced: { icon: 'cube-outline', tone: 'blue' },
  overdue_invoices: { icon: 'receipt-outline', tone: 'red' },
};

function Lesser({ item: { key, text }, onPress }) {
  const { icon, tone } = TILES[key];
  return (
    <Touch label={text} onPress={onPress} style={[styles.other, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={18} color={tones[tone].ink} />
      <Text variant="small" tone={tone} style={styles.words}>
        {text}
      </Text>
    </Touch>
  );
}

/** The most pressing item leads. The rest are small, so that the figures stay on the first screen. */
export function Attention({ items: [first, ...others] }) {
  const navigation = useNavigation();
  if (!first) return null;
  const open = (item) => () => openFigure(navigation, item.opens);
  return (
    <Card style={styles.card}>
      <Row {...TILES[first.key]} title={first.text} label={first.text} onPress={open(first)} />
      {others.length > 0 && (
        <View style={styles.others}>
          {others.map((item) => (
            <Lesser key={item.key} item={item} onPress={open(item)} />
          ))}
        </View>
      )}
    </Card>
  );
}
