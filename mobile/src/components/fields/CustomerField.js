import { formatPhone, normalizePhone, partialPhone } from '@bilty/domain/phone.js';
import { customer } from '@bilty/domain/schemas/customers.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useField } from '../../hooks/useField';
import { createRecord, newId } from '../../services/changes';
import { useList, useRecord } from '../../services/reads';
import { Button } from '../Button';
import { FormSheet } from '../FormSheet';
import { Notice } from '../Notice';
import { OptionList } from '../OptionSheet';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';
import { Loading } from '../States';
import { Text } from '../Text';
import { customerName, dotted } from '../words';
import { PickButton } from './ChoiceFields';
import { FieldFrame } from './FieldFrame';
import { PhoneField, TextField } from './TextFields';

/** Says who already has the number in the form's `phone` field. Families share phones, so it never refuses. */
export function SamePhoneNotice({ exceptId, actionTitle, onPress }) {
  const phone = normalizePhone(useWatch({ name: 'phone' }) ?? '');
  const { items } = useList('customers', { phone }, { enabled: phone !== null });
  const match = phone && items.find((other) => other.id !== exceptId);
  if (!match) return null;
  return (
    <Notice action={{ title: actionTitle, onPress: () => onPress(match) }}>
      {match.name ?? 'Another customer'} already has this number.
    </Notice>
  );
}

function NewCustomer({ query, onChoose, onClose }) {
  const [id] = useState(newId);
  return (
    <FormSheet
      title="New customer"
      schema={customer.create}
      defaults={{ id, phone: '', name: '', [partialPhone(query) === null ? 'name' : 'phone']: query }}
      action="Add customer"
      onSave={(values) => createRecord('customers', values).then(() => onChoose(id))}
      onClose={onClose}
    >
      <PhoneField name="phone" autoFocus />
      <SamePhoneNotice actionTitle="Use" onPress={(match) => onChoose(match.id)} />
      <TextField name="name" label="Name" autoCapitalize="words" submits />
    </FormSheet>
  );
}

function CustomerSheet({ value, onChoose, onClose }) {
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const { items, status } = useList('customers', { q: query || undefined });
  if (adding) return <NewCustomer query={query} onChoose={onChoose} onClose={onClose} />;

  const options = items
    .slice(0, 30)
    .map((one) => ({ value: one.id, label: customerName(one), note: one.name && formatPhone(one.phone) }));
  const nothing =
    status === 'loading' ? <Loading /> : <Text variant="caption">No customer found. Add one below.</Text>;
  return (
    <Sheet
      tall
      title="Customer"
      onClose={onClose}
      top={<SearchBox placeholder="Name or phone" onSearch={setQuery} />}
      footer={<Button variant="secondary" icon="add" title="New customer" onPress={() => setAdding(true)} />}
    >
      {options.length > 0 ? (
        <OptionList label="Customers" options={options} value={value} onChoose={onChoose} />
      ) : (
        nothing
      )}
    </Sheet>
  );
}

function ChosenCustomer({ id, ...button }) {
  const { record } = useRecord('customers', id);
  return <PickButton text={record ? dotted(record.name, formatPhone(record.phone)) : '…'} {...button} />;
}

/** Holds a customer's id: one found by search, or one added on the spot. */
export function CustomerField({ name = 'customerId', label = 'Customer', onValue }) {
  const { value, onChange, error, frameRef } = useField(name, onValue);
  const [open, setOpen] = useState(false);
  const button = { label, invalid: Boolean(error), onPress: () => setOpen(true) };
  return (
    <FieldFrame ref={frameRef} label={label} error={error && !value ? 'Choose a customer' : error}>
      {value ? (
        <ChosenCustomer id={value} {...button} />
      ) : (
        <PickButton placeholder="Choose or add" {...button} />
      )}
      {open && (
        <CustomerSheet
          value={value}
          onClose={() => setOpen(false)}
          onChoose={(id) => {
            setOpen(false);
            onChange(id);
          }}
        />
      )}
    </FieldFrame>
  );
}
