import { formatTime, formatWhen } from '@bilty/domain/days.js';
import { clashesWith, isOverdue } from '@bilty/domain/schedule.js';
import { SCHEDULE_TYPES } from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import {
  ContactButtons,
  customerLabel,
  dotted,
  openRecord,
  Pill,
  routeLabel,
  Row,
  Text,
} from '../../components';
import { useSession } from '../../context/SessionContext';
import { useHeld, useMembers, useNow } from '../../services/reads';

export function AgendaRow({ item }) {
  const navigation = useNavigation();
  const now = useNow();
  const { member } = useSession();
  const colleague = useMembers().find(({ id }) => id === item.assigneeId && id !== member.id);
  const [clash] = clashesWith(item, useHeld('scheduleItems'));
  const overdue = isOverdue(item, now);
  const details = dotted(routeLabel(item), colleague?.name, item.pending && 'Not sent yet');
  return (
    <Row
      title={customerLabel(item)}
      onPress={() => openRecord(navigation, 'scheduleItems', item)}
      trailing={item.done ? <Pill label="Done" tone="green" /> : null}
      actions={!item.done && <ContactButtons record={item} />}
    >
      <Text variant="label" tone={overdue ? 'red' : undefined}>
        {dotted(overdue ? formatWhen(item.at, now) : formatTime(item.at), SCHEDULE_TYPES[item.type])}
      </Text>
      {details ? <Text variant="caption">{details}</Text> : null}
      {clash ? (
        <Text variant="caption" tone="amber">
          Clashes with {customerLabel(clash)}
        </Text>
      ) : null}
    </Row>
  );
}
