import { jobProblem, job as schemas } from '@bilty/domain/schemas/jobs.js';
import { useState } from 'react';
import {
  Button,
  Card,
  CityFields,
  customerLabel,
  CustomerField,
  DateField,
  Loaded,
  MoneyField,
  PlaceFields,
  Screen,
  TextField,
  toast,
} from '../../components';
import { useSchemaForm } from '../../hooks';
import { createRecord, newId, updateRecord } from '../../services/changes';
import { useRecord } from '../../services/reads';

function EndCard({ title, end, city, day }) {
  return (
    <Card title={title}>
      <CityFields fields={[city]} />
      <PlaceFields end={end} />
      <DateField {...day} placeholder="Not fixed" clearable />
    </Card>
  );
}

function Fields({ navigation, job, customerId }) {
  const [id] = useState(() => job?.id ?? newId());
  const form = useSchemaForm({
    schema: schemas.create,
    check: jobProblem,
    defaults: job ?? { id, customerId },
    draftKey: `job:${job?.id ?? customerId ?? 'new'}`,
  });

  const save = form.submit(async (values, changed) => {
    await (job ? updateRecord('jobs', job, changed) : createRecord('jobs', values));
    toast.success('Job saved');
    if (job) navigation.goBack();
    else navigation.replace('JobDetail', { id });
  });

  return (
    <Screen
      title={job ? 'Shifting details' : 'New job'}
      subtitle={job && customerLabel(job)}
      form={form}
      footer={<Button title="Save job" busy={form.busy} onPress={save} />}
    >
      {job?.quotationId ? null : (
        <Card>
          {job ? null : <CustomerField />}
          <MoneyField name="agreedAmount" label="Agreed amount (optional)" hint="Before GST" />
        </Card>
      )}
      <EndCard
        title="Pickup"
        end="pickup"
        city={{ name: 'fromCity', label: 'From' }}
        day={{ name: 'pickupDate', label: 'Pickup date' }}
      />
      <EndCard
        title="Drop"
        end="drop"
        city={{ name: 'toCity', label: 'To' }}
        day={{ name: 'deliveryDate', label: 'Delivery date' }}
      />
      <Card>
        <TextField
          name="floorInfo"
          label="Access notes"
          placeholder="Stairs, parking, society timings"
          multiline
        />
      </Card>
    </Screen>
  );
}

export function JobForm({ navigation, route }) {
  const { id, customerId } = route.params ?? {};
  const result = useRecord('jobs', id);
  if (!id) return <Fields navigation={navigation} customerId={customerId} />;
  return (
    <Loaded result={result} title="Shifting details">
      {(job) => <Fields key={id} navigation={navigation} job={job} />}
    </Loaded>
  );
}
