import { invoicedName } from '@bilty/domain/schemas/billing.js';
import { Button, Sheet, TextField } from '../../components';
import { useSchemaForm } from '../../hooks';
import { updateRecord } from '../../services/changes';

/** Names a customer who was captured by number alone. */
export function CustomerNameSheet({ customerId, onNamed, onClose }) {
  const form = useSchemaForm({ schema: invoicedName, defaults: { name: '' } });
  const save = form.submit(async ({ name }) => {
    await updateRecord('customers', { id: customerId }, { name });
    onClose();
    onNamed(name);
  });
  return (
    <Sheet
      title="Who is this invoice for?"
      subtitle="An invoice must name the customer."
      form={form}
      onClose={onClose}
      footer={<Button title="Save and issue" busy={form.busy} onPress={save} />}
    >
      <TextField
        name="name"
        label="Customer's name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
