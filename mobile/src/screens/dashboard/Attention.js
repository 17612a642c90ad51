import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { Card, Icon, Row, Text, Touch } from '../../components';
import { openFigure } from '../../components/openFigure';
import { tones } from '../../constants/theme';
import styles from '../../styles/AttentionStyles';

const NARROWEST = 130;

const TILES = {
  overdue: { icon: 'alert-circle-outline', tone: 'red' },
  not_contacted: { icon: 'call-outline', tone: 'amber' },
  expiring: { icon: 'hourglass-outline', tone: 'purple' },
  not_invoiced: { icon: 'cube-outline', tone: 'blue' },
  overdue_invoices: { icon: 'receipt-outline', tone: 'red' },
};

function Lesser({ item: { key, text }, onPress }) {
  const { icon, tone } = TILES[key];
  const flexBasis = NARROWEST * useWindowDimensions().fontScale;
  return (
    <Touch
      label={text}
      onPress={onPress}
      style={[styles.other, { flexBasis, backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={18} color={tones[tone].ink} />
      <Text variant="small" tone={tone} style={styles.words}>
        {text}
      </Text>
    </Touch>
  );
}

/** One or two items get a row each. Of more, only the first does, so that the figures stay on the first screen. */
export function Attention({ items }) {
  const navigation = useNavigation();
  if (items.length === 0) return null;
  const leading = items.length > 2 ? 1 : 2;
  const others = items.slice(leading);
  const open = (item) => () => openFigure(navigation, item.opens);
  return (
    <Card style={styles.card}>
      {items.slice(0, leading).map((item) => (
        <Row key={item.key} {...TILES[item.key]} title={item.text} label={item.text} onPress={open(item)} />
      ))}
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
