import { invoicedName } from '@bilty/domain/schemas/billing.js';
import { FormSheet, TextField } from '../../components';
import { updateRecord } from '../../services/changes';

/** Names a customer who was captured by number alone. */
export function CustomerNameSheet({ customerId, onNamed, onClose }) {
  async function save({ name }) {
    await updateRecord('customers', { id: customerId }, { name });
    onNamed(name);
  }
  return (
    <FormSheet
      title="Who is this invoice for?"
      subtitle="An invoice must name the customer."
      schema={invoicedName}
      defaults={{ name: '' }}
      action="Save and issue"
      onSave={save}
      onClose={onClose}
    >
      <TextField name="name" label="Customer's name" autoCapitalize="words" autoFocus submits />
    </FormSheet>
  );
}
