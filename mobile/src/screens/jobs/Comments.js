import { formatWhen } from '@bilty/domain/days.js';
import { comment as schema } from '@bilty/domain/schemas/jobs.js';
import { Button, Card, dotted, Form, FormFailure, Section, Stack, Text, TextField } from '../../components';
import { ListsState } from '../../components/ListsState';
import { useSchemaForm } from '../../hooks';
import { createRecord } from '../../services/changes';
import { useList, useMembers, useNow } from '../../services/reads';

const TEXT_ONLY = schema.pick({ text: true });
const BLANK = { text: '' };

export function Comments({ jobId }) {
  const list = useList('comments', { jobId });
  const members = useMembers();
  const now = useNow();
  const form = useSchemaForm({ schema: TEXT_ONLY, defaults: BLANK, draftKey: `comment:${jobId}` });
  const add = form.submit(async ({ text }) => {
    await createRecord('comments', { jobId, text });
    await form.restart(BLANK);
    return false;
  });

  return (
    <Section title="Comments">
      <Card>
        {list.items.map(({ id, text, authorId, at, pending }) => (
          <Stack key={id} gap="xs">
            <Text selectable>{text}</Text>
            <Text variant="small">
              {dotted(
                members.find((member) => member.id === authorId)?.name,
                formatWhen(at, now),
                pending && 'Not sent yet',
              )}
            </Text>
          </Stack>
        ))}
        <ListsState lists={[list]} noun="comments" empty="No comments yet. Only your team sees them." />
        <Form form={form}>
          <TextField name="text" label="New comment" multiline />
          <FormFailure form={form} />
        </Form>
        <Button small variant="secondary" title="Add comment" busy={form.busy} onPress={add} />
      </Card>
    </Section>
  );
}
