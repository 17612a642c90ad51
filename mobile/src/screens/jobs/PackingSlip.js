import { packedCounts } from '@bilty/domain/job-documents.js';
import { slipFromSurvey } from '@bilty/domain/packing.js';
import { LIMITS } from '@bilty/domain/schemas/fields.js';
import { packingSlip as schemas } from '@bilty/domain/schemas/jobs.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  Columns,
  counted,
  customerLabel,
  dotted,
  Empty,
  Notice,
  Row,
  Screen,
  Section,
} from '../../components';
import { ShareButton } from '../../components/PdfButtons';
import { usePaperForm } from '../../hooks/usePaperForm';
import { JobPaper } from './JobPaper';
import { AddItemSheet, EditItemSheet } from './PackedItemSheet';

function Items({ items, onOpen }) {
  const { boxes, pieces } = packedCounts(items);
  return (
    <Section title={dotted(counted(boxes, 'box', 'boxes'), counted(pieces, 'item'))}>
      <Card rows>
        {items.map(({ boxNo, contents, room, qty, condition }, index) => (
          <Row
            key={index}
            title={contents}
            subtitle={dotted(`Box ${boxNo}`, room, condition)}
            trailing={`× ${qty}`}
            onPress={() => onOpen(index)}
          />
        ))}
      </Card>
    </Section>
  );
}

function Slip({ job, record, enquiry }) {
  const surveyed = slipFromSurvey(enquiry?.inventory ?? []);
  const { form, save, saveAndLeave, deleteRow } = usePaperForm({
    resource: 'packingSlips',
    schema: schemas.patch,
    parent: { jobId: job.id },
    record,
    blank: { items: surveyed },
  });
  const items = useWatch({ control: form.control, name: 'items' });
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState(null);
  const add = () => setAdding(true);
  const filled = items.length > 0;

  function append(item) {
    if (items.length >= LIMITS.listItems)
      throw new Error(`A slip holds ${LIMITS.listItems} lines. Start another for the rest.`);
    form.setValue('items', [...items, item]);
  }

  // A packer puts the phone away after a box, so leaving a sheet saves the slip.
  function closeSheet() {
    setAdding(false);
    setEditing(null);
    if (form.changes().items) save();
  }

  function replaceEdited(...replacement) {
    form.setValue(
      'items',
      items.flatMap((item, index) => (index === editing ? replacement : item)),
    );
    closeSheet();
  }

  return (
    <Screen
      title="Packing slip"
      subtitle={customerLabel(job)}
      menu={[deleteRow]}
      form={form}
      fab={filled && { title: 'Item', onPress: add }}
      footer={
        filled && (
          <Columns>
            <Button variant="secondary" title="Save" onPress={saveAndLeave} />
            <ShareButton resource="packingSlips" recordToPrint={save} />
          </Columns>
        )
      }
    >
      {!record && surveyed.length > 0 && (
        <Notice tone="blue">Started from the survey’s list. Tap a line to change it.</Notice>
      )}
      {filled ? (
        <Items items={items} onOpen={setEditing} />
      ) : (
        <Empty
          icon="list-outline"
          tone="amber"
          message="Nothing is listed yet. Add the first box."
          action={{ title: 'Add item', onPress: add }}
        />
      )}
      {adding && (
        <AddItemSheet items={items} draftKey={`packedItem:${job.id}`} onAdd={append} onClose={closeSheet} />
      )}
      {editing !== null && (
        <EditItemSheet
          item={items[editing]}
          onChange={(item) => replaceEdited(item)}
          onRemove={() => replaceEdited()}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function PackingSlip({ route }) {
  return (
    <JobPaper resource="packingSlips" title="Packing slip" route={route}>
      {(paper) => <Slip {...paper} />}
    </JobPaper>
  );
}
