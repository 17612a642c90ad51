import { LIMITS, requiredText } from '@bilty/domain/schemas/fields.js';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { Card, FormSheet, Section, TextField, Timeline } from '../../components';
import { logActivity } from '../../services/changes';
import { useList, useMembers, useNow } from '../../services/reads';
import { ListsState } from '../../components/ListsState';
import { timelineOf } from './timeline';

const schema = z.object({ note: requiredText(LIMITS.note, 'Write the note') });

function NoteSheet({ enquiryId, onClose }) {
  return (
    <FormSheet
      title="Add a note"
      schema={schema}
      defaults={{ note: '' }}
      draftKey={`note:${enquiryId}`}
      action="Save note"
      onSave={({ note }) => logActivity({ enquiryId, kind: 'note', note })}
      onClose={onClose}
    >
      <TextField name="note" label="Note" multiline autoFocus />
    </FormSheet>
  );
}

export function History({ enquiry }) {
  const list = useList('history', { enquiryId: enquiry.id });
  const members = useMembers();
  const now = useNow();
  const [noting, setNoting] = useState(false);
  const { hasMore, loadMore, items } = list;

  // The server lists the oldest first, and the newest must be on top.
  useEffect(() => {
    if (hasMore) loadMore();
  }, [hasMore, loadMore, items.length]);

  return (
    <Section
      title="History"
      action={enquiry.customerPhone && { title: 'Add note', onPress: () => setNoting(true) }}
    >
      <Card>
        {items.length > 0 && <Timeline entries={timelineOf(items, { enquiry, members, now })} />}
        <ListsState lists={[list]} noun="entries" empty="Nothing has happened yet." />
      </Card>
      {noting && <NoteSheet enquiryId={enquiry.id} onClose={() => setNoting(false)} />}
    </Section>
  );
}
