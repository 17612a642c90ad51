import { toIso } from '@bilty/domain/days.js';
import { ROOMS } from '@bilty/domain/job-documents.js';
import { enquiry as enquirySchema } from '@bilty/domain/schemas/enquiries.js';
import { totalCount } from '@bilty/domain/survey.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import {
  Button,
  Card,
  Chips,
  Columns,
  counted,
  customerLabel,
  dotted,
  Loaded,
  Screen,
  TextField,
  toast,
  useOpenItems,
} from '../../components';
import { useSchemaForm } from '../../hooks';
import { createRecord, updateRecord } from '../../services/changes';
import { useNow, useRecord } from '../../services/reads';
import { RoomCounts } from './RoomCounts';
import { useFinishing } from './useFinishing';

function SurveyForm({ enquiry, itemId }) {
  const navigation = useNavigation();
  const now = useNow();
  const finished = useFinishing(enquiry);
  const surveys = useOpenItems(enquiry.id).filter(({ type }) => type === 'survey');
  const planned = surveys.find(({ id }) => id === itemId) ?? surveys[0];
  const [opened, setOpened] = useState(enquiry);
  const [room, setRoom] = useState(enquiry.inventory[0]?.room ?? ROOMS[0]);
  const form = useSchemaForm({
    schema: enquirySchema.patch,
    defaults: { inventory: opened.inventory, accessNotes: opened.accessNotes },
    draftKey: `survey:${enquiry.id}`,
  });
  const { value: inventory, onChange } = useController({ control: form.control, name: 'inventory' }).field;
  const rooms = [...new Set([...ROOMS, ...inventory.map((line) => line.room)])].map((name) => ({
    value: name,
    label: dotted(name, totalCount(inventory.filter((line) => line.room === name))),
  }));

  const saveThen = (next) =>
    form.submit(async (_values, changed) => {
      setOpened(await updateRecord('enquiries', opened, changed));
      await next();
    });
  const save = saveThen(() => {
    toast.success('Survey saved');
    navigation.goBack();
  });
  const finish = saveThen(async () => {
    // A survey that nobody planned is recorded too, since that is what makes the enquiry surveyed.
    await (planned
      ? updateRecord('scheduleItems', planned, { done: true })
      : createRecord('scheduleItems', { enquiryId: enquiry.id, type: 'survey', at: toIso(now), done: true }));
    finished(planned ?? { type: 'survey' });
  });
  const canFinish = Boolean(planned) || enquiry.status === 'new';

  return (
    <Screen
      title="Survey"
      subtitle={dotted(counted(totalCount(inventory), 'item'), customerLabel(enquiry))}
      form={form}
      top={<Chips scroll label="Room" options={rooms} value={room} onChange={setRoom} />}
      footer={
        <Columns>
          <Button
            variant={canFinish ? 'secondary' : 'primary'}
            title="Save"
            disabled={form.busy}
            onPress={save}
          />
          {canFinish && <Button title="Finish survey" disabled={form.busy} onPress={finish} />}
        </Columns>
      }
    >
      <RoomCounts {...{ room, inventory, onChange }} />
      <Card>
        <TextField
          name="accessNotes"
          label="Access notes"
          hint="Stairs, lift, parking, society timings"
          multiline
        />
      </Card>
    </Screen>
  );
}

export function Survey({ route }) {
  const { enquiryId, itemId } = route.params ?? {};
  return (
    <Loaded result={useRecord('enquiries', enquiryId)} title="Survey">
      {(enquiry) => <SurveyForm key={enquiry.id} enquiry={enquiry} itemId={itemId} />}
    </Loaded>
  );
}
