import { customer as schemas } from '@bilty/domain/schemas/customers.js';
import { useState } from 'react';
import {
  Button,
  Card,
  EmailField,
  GstinField,
  Loaded,
  openRecord,
  PhoneField,
  SamePhoneNotice,
  Screen,
  StateField,
  TextField,
  toast,
} from '../../components';
import { useSchemaForm } from '../../hooks';
import { createRecord, newId, updateRecord } from '../../services/changes';
import { useRecord } from '../../services/reads';

function Fields({ navigation, customer }) {
  const [id] = useState(() => customer?.id ?? newId());
  const form = useSchemaForm({
    schema: schemas.create,
    defaults: customer ?? { id, phone: '' },
    draftKey: `customer:${customer?.id ?? 'new'}`,
  });

  const save = form.submit(async (values, changed) => {
    await (customer ? updateRecord('customers', customer, changed) : createRecord('customers', values));
    toast.success('Customer saved');
    if (customer) navigation.goBack();
    else navigation.replace('CustomerDetail', { id });
  });

  return (
    <Screen
      title={customer ? 'Edit customer' : 'New customer'}
      form={form}
      footer={<Button title="Save customer" busy={form.busy} onPress={save} />}
    >
      <Card>
        <PhoneField name="phone" autoFocus={!customer} />
        <SamePhoneNotice
          exceptId={id}
          actionTitle="Open"
          onPress={(match) => openRecord(navigation, 'customers', match)}
        />
        <TextField name="name" label="Name" autoCapitalize="words" />
        <PhoneField name="altPhone" label="Second number" />
        <EmailField name="email" />
      </Card>
      <Card title="For invoices">
        <TextField name="address" label="Address" multiline />
        <GstinField />
        <StateField none="Not known" />
      </Card>
      <Card>
        <TextField name="notes" label="Notes" multiline />
      </Card>
    </Screen>
  );
}

export function CustomerForm({ navigation, route }) {
  const id = route.params?.id;
  const result = useRecord('customers', id);
  if (!id) return <Fields navigation={navigation} />;
  return (
    <Loaded result={result} title="Edit customer">
      {(customer) => <Fields key={id} navigation={navigation} customer={customer} />}
    </Loaded>
  );
}
