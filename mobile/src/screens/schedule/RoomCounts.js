import { inventoryLine } from '@bilty/domain/schemas/enquiries.js';
import { countOf, itemsIn, recount } from '@bilty/domain/survey.js';
import { useState } from 'react';
import { Button, Card, IconButton, Inline, Sheet, Text, TextField, Touch } from '../../components';
import { useSchemaForm } from '../../hooks';
import styles from '../../styles/RoomCountsStyles';

function Counter({ item, count, onStep }) {
  return (
    <Inline gap="xs" style={styles.line}>
      <Touch onPress={() => onStep(1)} style={styles.name}>
        <Text variant={count ? 'strong' : 'body'}>{item}</Text>
      </Touch>
      {count > 0 && (
        <>
          <IconButton icon="remove" tone="slate" label={`One less: ${item}`} onPress={() => onStep(-1)} />
          <Text variant="heading" center aria-live="polite" style={styles.count}>
            {count}
          </Text>
        </>
      )}
      <IconButton icon="add" tone="green" label={`One more: ${item}`} onPress={() => onStep(1)} />
    </Inline>
  );
}

function OtherItemSheet({ room, onAdd, onClose }) {
  const form = useSchemaForm({ schema: inventoryLine, defaults: { room, item: '', qty: 1 } });
  const add = form.submit(({ item }) => {
    onAdd(item);
    onClose();
  });
  return (
    <Sheet
      title="Another item"
      subtitle={room}
      form={form}
      onClose={onClose}
      footer={<Button title="Add" onPress={add} />}
    >
      <TextField name="item" label="Item" autoFocus onSubmitEditing={add} />
    </Sheet>
  );
}

export function RoomCounts({ room, inventory, onChange }) {
  const [naming, setNaming] = useState(false);
  const step = (item, by) => onChange(recount(inventory, room, item, by));
  return (
    <>
      <Card rows>
        {itemsIn(inventory, room).map((item) => (
          <Counter
            key={item}
            item={item}
            count={countOf(inventory, room, item)}
            onStep={(by) => step(item, by)}
          />
        ))}
        <Button variant="link" icon="add" title="Another item" onPress={() => setNaming(true)} />
      </Card>
      {naming && (
        <OtherItemSheet room={room} onAdd={(item) => step(item, 1)} onClose={() => setNaming(false)} />
      )}
    </>
  );
}
