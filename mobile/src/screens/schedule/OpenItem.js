import { scheduleItem } from '@bilty/domain/schemas/enquiries.js';
import { SCHEDULE_TYPES } from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import { Button, Columns, confirm, Screen, toast } from '../../components';
import { RemindersNotice } from '../../components/RemindersNotice';
import { useAction, useSchemaForm } from '../../hooks';
import { removeRecord, updateRecord } from '../../services/changes';
import { EnquiryLink, ItemFields } from './ItemFields';
import { useFinishing } from './useFinishing';

export function OpenItem({ item, enquiry }) {
  const navigation = useNavigation();
  const finished = useFinishing(enquiry);
  const { id, type, at, assigneeId, note } = item;
  const title = SCHEDULE_TYPES[type];
  const form = useSchemaForm({
    schema: scheduleItem.patch,
    defaults: { type, at, assigneeId, note },
    draftKey: `scheduleItem:${id}`,
  });

  const saveThen = (next, fields) =>
    form.submit(async (_values, changed) => {
      await updateRecord('scheduleItems', item, { ...changed, ...fields });
      next();
    });
  const save = saveThen(() => {
    toast.success(`${title} saved`);
    navigation.goBack();
  });
  const finish = saveThen(() => finished(item), { done: true });
  const startSurvey = saveThen(() => navigation.replace('Survey', { enquiryId: enquiry.id, itemId: id }));

  const [remove] = useAction(async () => {
    if (!(await confirm({ title: `Delete this ${title.toLowerCase()}?`, action: 'Delete', danger: true })))
      return;
    await removeRecord('scheduleItems', id);
    navigation.goBack();
  });

  return (
    <Screen
      title={title}
      form={form}
      actions={[{ icon: 'trash-outline', label: `Delete this ${title.toLowerCase()}`, onPress: remove }]}
      footer={
        <Columns>
          <Button variant="secondary" title="Save" disabled={form.busy} onPress={save} />
          <Button title="Mark done" disabled={form.busy} onPress={finish} />
        </Columns>
      }
    >
      <RemindersNotice />
      <EnquiryLink enquiry={enquiry} />
      {type === 'survey' && (
        <Button variant="secondary" icon="clipboard-outline" title="Start the survey" onPress={startSurvey} />
      )}
      <ItemFields form={form} id={id} />
    </Screen>
  );
}
