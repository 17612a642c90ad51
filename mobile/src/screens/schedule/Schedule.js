import { dayOf, formatNearDay, toMs } from '@bilty/domain/days.js';
import { isOverdue } from '@bilty/domain/schedule.js';
import { day as daySchema } from '@bilty/domain/schemas/fields.js';
import { useState } from 'react';
import { Button, Card, Chips, Empty, Screen, Section } from '../../components';
import { ListsState } from '../../components/ListsState';
import { RemindersNotice } from '../../components/RemindersNotice';
import { useSession } from '../../context/SessionContext';
import { useHeld, useList, useNow } from '../../services/reads';
import { AgendaRow } from './AgendaRow';
import { MonthCalendar } from './MonthCalendar';

const WHOSE = [
  { value: 'mine', label: 'Mine' },
  { value: 'all', label: 'Everyone' },
];
// Few enough at first that the calendar stays in sight.
const FIRST_OVERDUE = 2;
const MORE_OVERDUE = 20;

const rowsOf = (items) => items.map((item) => <AgendaRow key={item.id} item={item} />);

function Overdue({ items }) {
  const [shown, setShown] = useState(FIRST_OVERDUE);
  if (items.length === 0) return null;
  return (
    <Section title={`Overdue · ${items.length}`}>
      <Card rows>
        {rowsOf(items.slice(0, shown))}
        {items.length > shown && (
          <Button variant="link" title="Show more overdue" onPress={() => setShown(shown + MORE_OVERDUE)} />
        )}
      </Card>
    </Section>
  );
}

export function Schedule({ navigation, route }) {
  const { member, isOwner } = useSession();
  const now = useNow();
  const today = dayOf(now);
  const day = daySchema.safeParse(route.params?.day).data ?? today;
  const [whose, setWhose] = useState(isOwner ? 'all' : 'mine');
  const assigneeId = whose === 'mine' ? member.id : undefined;

  const open = useHeld('scheduleItems')
    .filter((item) => !item.done && (!assigneeId || item.assigneeId === assigneeId))
    .sort((a, b) => toMs(a.at) - toMs(b.at));
  const agenda = useList('scheduleItems', { from: day, to: day, dropped: false, assigneeId });
  const add = () => navigation.navigate('ScheduleItem', day > today ? { day } : {});
  const isFree = agenda.status === 'ready' && agenda.items.length === 0;

  return (
    <Screen
      title="Schedule"
      top={<Chips label="Whose schedule" options={WHOSE} value={whose} onChange={setWhose} />}
      actions={[{ icon: 'add', label: 'Add a survey or follow-up', onPress: add }]}
      onRefresh={agenda.refresh}
    >
      <RemindersNotice />
      <Overdue items={open.filter((item) => isOverdue(item, now))} />
      <MonthCalendar
        items={open}
        {...{ day, today, now }}
        onChoose={(chosen) => navigation.setParams({ day: chosen })}
      />
      <Section title={formatNearDay(day, today)}>
        {agenda.items.length > 0 && <Card rows>{rowsOf(agenda.items)}</Card>}
        {isFree ? (
          <Empty
            icon="calendar-outline"
            message="No survey or follow-up on this day."
            action={{ title: 'Add', onPress: add }}
          />
        ) : (
          <ListsState lists={[agenda]} noun="items" />
        )}
      </Section>
    </Screen>
  );
}
