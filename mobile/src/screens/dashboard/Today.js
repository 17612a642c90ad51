import { formatTime, toMs } from '@bilty/domain/days.js';
import { SCHEDULE_TYPES } from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  customerLabel,
  dotted,
  IconButton,
  openRecord,
  routeLabel,
  Row,
  Section,
  startCall,
  Text,
} from '../../components';
import { openFigure } from '../../components/openFigure';
import { useNow } from '../../services/reads';

const SHOWN = 5;

const TILES = {
  survey: { icon: 'clipboard-outline', tone: 'blue' },
  followup: { icon: 'time-outline', tone: 'amber' },
};

function Appointment({ item }) {
  const navigation = useNavigation();
  const now = useNow();
  const name = customerLabel(item);
  const detail = item.note ?? routeLabel(item);
  return (
    <Row
      {...TILES[item.type]}
      title={dotted(SCHEDULE_TYPES[item.type], name)}
      onPress={() => openRecord(navigation, 'scheduleItems', item)}
      actions={
        item.customerPhone ? (
          <IconButton
            icon="call-outline"
            tone="blue"
            label={`Call ${name}`}
            onPress={() => startCall(item)}
          />
        ) : null
      }
    >
      <Text variant="caption" numberOfLines={2}>
        <Text variant="label" tone={toMs(item.at) < now ? 'red' : undefined}>
          {formatTime(item.at)}
        </Text>
        {detail ? ` · ${detail}` : null}
      </Text>
    </Row>
  );
}

export function Today({ title, items, count, opens }) {
  const navigation = useNavigation();
  return (
    <Section
      title={dotted(title, count)}
      action={{ title: 'Plan the week', onPress: () => navigation.navigate('Schedule') }}
    >
      <Card rows={count > 0}>
        {count === 0 && <Text variant="caption">No surveys or follow-ups left to do.</Text>}
        {items.slice(0, SHOWN).map((item) => (
          <Appointment key={item.id} item={item} />
        ))}
        {count > SHOWN && (
          <Button variant="link" title={`See all ${count}`} onPress={() => openFigure(navigation, opens)} />
        )}
      </Card>
    </Section>
  );
}
