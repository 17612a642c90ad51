import { inventoryLine } from '@bilty/domain/schemas/enquiries.js';
import { countOf, itemsIn, recount } from '@bilty/domain/survey.js';
import { useState } from 'react';
import {
  Button,
  Card,
  FormSheet,
  IconButton,
  Inline,
  NumberField,
  Text,
  TextField,
  Touch,
} from '../../components';
import styles from '../../styles/RoomCountsStyles';

function Counter({ item, count, onStep, onType }) {
  return (
    <Inline gap="xs" style={styles.line}>
      <Touch onPress={() => onStep(1)} style={styles.name}>
        <Text variant={count ? 'strong' : 'body'}>{item}</Text>
      </Touch>
      {count > 0 && (
        <>
          <IconButton icon="remove" tone="slate" label={`One less: ${item}`} onPress={() => onStep(-1)} />
          <Touch label={`${item}: ${count}. Type the count`} onPress={onType} style={styles.count}>
            <Text variant="heading" center aria-live="polite">
              {count}
            </Text>
          </Touch>
        </>
      )}
      <IconButton icon="add" tone="green" label={`One more: ${item}`} onPress={() => onStep(1)} />
    </Inline>
  );
}

/** Types the count of a line, or with no `item` in it, names a new one. `onStep` gets how many more there are. */
function LineSheet({ line, onStep, onClose }) {
  const isNew = !line.item;
  return (
    <FormSheet
      title={line.item || 'Another item'}
      subtitle={line.room}
      schema={inventoryLine}
      defaults={line}
      action={isNew ? 'Add' : 'Set count'}
      onSave={({ item, qty }) => onStep(item, isNew ? qty : qty - line.qty)}
      onClose={onClose}
    >
      {isNew && <TextField name="item" label="Item" autoFocus submits />}
      <NumberField name="qty" label="How many" whole autoFocus={!isNew} selectTextOnFocus submits />
    </FormSheet>
  );
}

export function RoomCounts({ room, inventory, onChange }) {
  const [typing, setTyping] = useState(null);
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
            onType={() => setTyping({ room, item, qty: countOf(inventory, room, item) })}
          />
        ))}
        <Button
          variant="link"
          icon="add"
          title="Another item"
          onPress={() => setTyping({ room, item: '', qty: 1 })}
        />
      </Card>
      {typing && <LineSheet line={typing} onStep={step} onClose={() => setTyping(null)} />}
    </>
  );
}
