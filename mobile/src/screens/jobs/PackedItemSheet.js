import { CONDITIONS, nextPackedItem, ROOMS } from '@bilty/domain/job-documents.js';
import { packingSlip } from '@bilty/domain/schemas/jobs.js';
import { Button, ChipsField, Columns, NumberField, Sheet, TextField } from '../../components';
import { useSchemaForm } from '../../hooks';

const ITEM = packingSlip.create.shape.items.unwrap().element;

function Fields(contentsInput) {
  return (
    <>
      <TextField name="contents" label="Contents" {...contentsInput} />
      <Columns>
        <NumberField name="boxNo" label="Box number" whole />
        <NumberField name="qty" label="Quantity" whole />
      </Columns>
      <ChipsField name="room" label="Room" options={ROOMS} scroll clearable />
      <ChipsField name="condition" label="Condition" options={CONDITIONS} scroll clearable />
    </>
  );
}

/** Stays open after each item, ready for the next box. `onAdd` may throw to refuse. */
export function AddItemSheet({ items, draftKey, onAdd, onClose }) {
  const form = useSchemaForm({ schema: ITEM, defaults: nextPackedItem(items), draftKey });
  const last = items.at(-1);

  const add = form.submit(async (item) => {
    onAdd(item);
    form.focus('contents');
    await form.restart(nextPackedItem([...items, item]));
    return false;
  });

  async function finish() {
    if (form.getValues('contents').trim()) await add();
    if (!form.getValues('contents').trim()) onClose();
  }

  return (
    <Sheet
      title="Add item"
      subtitle={last && `Last: box ${last.boxNo}, ${last.contents}`}
      form={form}
      onClose={onClose}
      footer={
        <Columns>
          <Button variant="secondary" title="Done" onPress={finish} />
          <Button title="Add and next" onPress={add} />
        </Columns>
      }
    >
      <Fields
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={add}
      />
    </Sheet>
  );
}

export function EditItemSheet({ item, onChange, onRemove, onClose }) {
  const form = useSchemaForm({ schema: ITEM, defaults: item });
  return (
    <Sheet
      title="Edit item"
      form={form}
      onClose={onClose}
      footer={
        <Columns>
          <Button variant="danger" title="Remove" onPress={onRemove} />
          <Button title="Done" onPress={form.submit(onChange)} />
        </Columns>
      }
    >
      <Fields />
    </Sheet>
  );
}
