import { useNavigation } from '@react-navigation/native';
import { Card, Row } from '../../components';
import { openFigure } from '../../components/openFigure';

const TILES = {
  overdue: { icon: 'alert-circle-outline', tone: 'red' },
  not_contacted: { icon: 'call-outline', tone: 'amber' },
  expiring: { icon: 'hourglass-outline', tone: 'purple' },
  not_invoiced: { icon: 'cube-outline', tone: 'blue' },
  overdue_invoices: { icon: 'receipt-outline', tone: 'red' },
};

export function Attention({ items }) {
  const navigation = useNavigation();
  if (items.length === 0) return null;
  return (
    <Card rows>
      {items.map(({ key, text, opens }) => (
        <Row key={key} {...TILES[key]} title={text} onPress={() => openFigure(navigation, opens)} />
      ))}
    </Card>
  );
}
