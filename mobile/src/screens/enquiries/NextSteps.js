import { formatWhen, toMs } from '@bilty/domain/days.js';
import { isOpen, SCHEDULE_TYPES } from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  askNextStep,
  Button,
  Card,
  customerLabel,
  dotted,
  Row,
  TimeSheet,
  useOpenItems,
} from '../../components';
import { useAction } from '../../hooks';
import { updateRecord } from '../../services/changes';
import { useMembers, useNow } from '../../services/reads';
import { firstNameIn, standingOf } from './wording';

function Step({ enquiry, item, isLast }) {
  const navigation = useNavigation();
  const members = useMembers();
  const now = useNow();
  const [moving, setMoving] = useState(false);
  const type = SCHEDULE_TYPES[item.type];
  const overdue = toMs(item.at) < now;

  const [finish] = useAction(async () => {
    if (item.type === 'survey')
      return navigation.navigate('Survey', { enquiryId: enquiry.id, itemId: item.id });
    await updateRecord('scheduleItems', item, { done: true });
    return isLast && isOpen(enquiry) && askNextStep(enquiry);
  });

  async function move(at) {
    await updateRecord('scheduleItems', item, { at });
    setMoving(false);
  }

  return (
    <>
      <Row
        icon={item.type === 'survey' ? 'clipboard-outline' : 'time-outline'}
        tone={overdue ? 'red' : 'blue'}
        title={overdue ? `${type} overdue` : type}
        subtitle={dotted(
          formatWhen(item.at, now),
          item.assigneeId !== enquiry.assigneeId && firstNameIn(members, item.assigneeId),
          item.note,
        )}
        onPress={() => navigation.navigate('ScheduleItem', { id: item.id })}
        actions={
          <>
            <Button variant="link" title="Done" label={`${type} done`} onPress={finish} />
            <Button
              variant="link"
              title="Move"
              label={`Move ${type.toLowerCase()}`}
              onPress={() => setMoving(true)}
            />
          </>
        }
      />
      {moving && (
        <TimeSheet
          item={item}
          title={`Move the ${type.toLowerCase()}`}
          subtitle={customerLabel(enquiry)}
          onChoose={move}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}

export function NextSteps({ enquiry }) {
  const items = useOpenItems(enquiry.id);
  const now = useNow();
  if (items.length === 0 && !isOpen(enquiry)) return null;
  const { reason, text } = standingOf(enquiry, now);
  return (
    <Card rows>
      {items.map((item) => (
        <Step key={item.id} enquiry={enquiry} item={item} isLast={items.length === 1} />
      ))}
      {items.length === 0 && (
        <Row
          icon="alert-circle-outline"
          tone="amber"
          title={reason === 'not_contacted' ? 'Not contacted' : 'No next step'}
          subtitle={reason === 'no_next_step' ? 'Plan one, so it is not forgotten' : text}
          actions={<Button variant="link" title="Follow up" onPress={() => askNextStep(enquiry)} />}
        />
      )}
    </Card>
  );
}
