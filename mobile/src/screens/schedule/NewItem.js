import { atTime, formatWhen } from '@bilty/domain/days.js';
import { scheduleItem } from '@bilty/domain/schemas/enquiries.js';
import { day as daySchema } from '@bilty/domain/schemas/fields.js';
import { SCHEDULE_TYPES } from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, ChipsField, Notice, Screen, toast, useOpenItems } from '../../components';
import { RemindersNotice } from '../../components/RemindersNotice';
import { useSession } from '../../context/SessionContext';
import { useSchemaForm } from '../../hooks';
import { createRecord, newId } from '../../services/changes';
import { useMembers, useNow } from '../../services/reads';
import { EnquiryLink, ItemFields } from './ItemFields';

const USUAL_HOUR = 11;

export function NewItem({ enquiry, type, day }) {
  const navigation = useNavigation();
  const now = useNow();
  const { member } = useSession();
  const assignee = useMembers().find(({ id, active }) => active && id === enquiry.assigneeId) ?? member;
  const planned = useOpenItems(enquiry.id);
  const [id] = useState(newId);
  const form = useSchemaForm({
    schema: scheduleItem.create,
    defaults: {
      id,
      enquiryId: enquiry.id,
      type: type === 'survey' ? type : 'followup',
      at: daySchema.safeParse(day).success ? atTime(day, USUAL_HOUR) : null,
      assigneeId: assignee.id,
      note: '',
    },
    draftKey: `scheduleItem:new:${enquiry.id}`,
  });
  const save = form.submit(async (values) => {
    await createRecord('scheduleItems', values);
    toast.success(`${SCHEDULE_TYPES[values.type]}: ${formatWhen(values.at, now)}`);
    navigation.goBack();
  });

  return (
    <Screen
      title="Add to the schedule"
      form={form}
      footer={<Button title="Save" busy={form.busy} onPress={save} />}
    >
      <RemindersNotice />
      <EnquiryLink enquiry={enquiry} />
      {planned.map((item) => (
        <Notice
          key={item.id}
          tone="blue"
          action={{ title: 'Open', onPress: () => navigation.replace('ScheduleItem', { id: item.id }) }}
        >
          {SCHEDULE_TYPES[item.type]} already planned: {formatWhen(item.at, now)}
        </Notice>
      ))}
      <ChipsField name="type" label="Survey or follow-up" hideLabel options={SCHEDULE_TYPES} />
      <ItemFields form={form} id={id} />
    </Screen>
  );
}
