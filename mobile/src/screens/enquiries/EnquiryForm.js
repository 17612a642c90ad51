import { dayOf } from '@bilty/domain/days.js';
import { GOODS_TYPES, usualSource } from '@bilty/domain/defaults.js';
import { contactPart, enquiryCapture, movePart } from '@bilty/domain/enquiry-capture.js';
import { followUpTimes } from '@bilty/domain/follow-up-times.js';
import { formatPhone } from '@bilty/domain/phone.js';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  Button,
  Card,
  ChipsField,
  CityFields,
  Columns,
  counted,
  DateField,
  Loaded,
  Notice,
  Screen,
  SwitchField,
  toast,
  YES_NO,
} from '../../components';
import { useSession } from '../../context/SessionContext';
import { useSchemaForm } from '../../hooks';
import { newId, together } from '../../services/changes';
import { useNow, useRecord } from '../../services/reads';
import { NewCaller, SavedCaller } from './CallerFields';
import { MoreFields } from './MoreFields';
import { PasteSheet } from './PasteSheet';
import { saveEdits, saveNewEnquiry } from './saveEnquiry';
import { numberOf } from './wording';

/**
 * `bind(name, next)` gives a field its props. What a pasted message filled stays marked until it is
 * touched, and the keyboard's Next key goes on to the field named `next`.
 */
function useBinding(form, unchecked, setUnchecked) {
  return (name, next) => ({
    name,
    ...(unchecked?.includes(name) && {
      warning: 'From the message',
      onValue: () => setUnchecked(unchecked.filter((other) => other !== name)),
    }),
    ...(next && {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.focus(next),
    }),
  });
}

function MoveFields({ bind, earliest, children }) {
  const { business } = useSession();
  return (
    <Card>
      <CityFields
        fields={[
          { ...bind('fromCity', 'toCity'), label: 'From' },
          { ...bind('toCity'), label: 'To' },
        ]}
      />
      <Columns>
        <DateField {...bind('moveDate')} label="Move date" placeholder="Not fixed" min={earliest} clearable />
        <ChipsField {...bind('hasVehicle')} label="Vehicle to move" options={YES_NO} />
      </Columns>
      <ChipsField {...bind('goodsType')} label="Goods" options={GOODS_TYPES} limit={5} clearable />
      <ChipsField {...bind('source')} label="Source" options={business.sources} limit={5} clearable />
      {children}
    </Card>
  );
}

function PastedNotice({ count }) {
  return (
    <Notice icon="clipboard-outline">
      {count > 0 ? `Check the ${counted(count, 'marked field')}.` : 'Nothing to check.'} The message is kept
      as the note.
    </Notice>
  );
}

function NewEnquiry({ navigation, customer, paste }) {
  const { member, business } = useSession();
  const now = useNow();
  const [ids] = useState(() => ({ customer: newId(), enquiry: newId(), followUp: newId() }));
  const [pasting, setPasting] = useState(paste);
  const [unchecked, setUnchecked] = useState(null);
  const [known, setKnown] = useState(null);
  const form = useSchemaForm({
    schema: enquiryCapture,
    defaults: {
      phone: formatPhone(customer?.phone),
      name: customer?.name ?? '',
      hasVehicle: false,
      spokeAlready: true,
      assigneeId: member.id,
    },
    draftKey: `enquiry:${customer?.id ?? 'new'}`,
  });
  const bind = useBinding(form, unchecked, setUnchecked);

  function fillFrom(lead, text) {
    const filled = {
      ...lead,
      phone: lead.phone && formatPhone(lead.phone),
      source: usualSource(lead.source, business.sources),
      note: [form.getValues('note'), text].filter(Boolean).join('\n\n'),
      spokeAlready: false,
    };
    for (const [name, value] of Object.entries(filled)) if (value !== undefined) form.setValue(name, value);
    form.clearErrors();
    setUnchecked(Object.keys(lead));
    setPasting(false);
    Keyboard.dismiss();
    if (Object.keys(lead).length === 0) toast.info('No details were found in this message.');
  }

  const save = form.submit((values) =>
    together(async () => {
      await saveNewEnquiry(values, known, ids);
      toast.success('Enquiry saved');
      navigation.replace('EnquiryDetail', { id: ids.enquiry });
    }),
  );

  return (
    <Screen
      title="New enquiry"
      actions={[{ icon: 'clipboard-outline', label: 'Paste a message', onPress: () => setPasting(true) }]}
      form={form}
      footer={<Button title="Save enquiry" busy={form.busy} onPress={save} />}
    >
      {unchecked && <PastedNotice count={unchecked.length} />}
      <NewCaller onKnown={setKnown} form={form} bind={bind} autoFocus={!customer && !paste} />
      <MoveFields bind={bind} earliest={dayOf(now)}>
        <ChipsField
          name="followUp"
          label="Follow up"
          options={followUpTimes(now).map(({ label }) => label)}
          clearable
        />
        <SwitchField name="spokeAlready" label="Spoke already" hint="Off keeps it under Not contacted" />
      </MoveFields>
      <MoreFields bind={bind} assignable startOpen={Boolean(unchecked)} />
      {pasting && <PasteSheet today={dayOf(now)} onRead={fillFrom} onClose={() => setPasting(false)} />}
    </Screen>
  );
}

function EditEnquiry({ navigation, enquiry, customer }) {
  const form = useSchemaForm({
    schema: enquiryCapture,
    defaults: { ...contactPart(customer), ...movePart(enquiry) },
    draftKey: `enquiry:${enquiry.id}`,
  });
  const bind = useBinding(form);
  const save = form.submit(async (_values, changed) => {
    await saveEdits({ enquiry, customer }, changed);
    toast.success('Enquiry saved');
    navigation.goBack();
  });

  return (
    <Screen
      title="Edit enquiry"
      subtitle={numberOf(enquiry)}
      form={form}
      footer={<Button title="Save enquiry" busy={form.busy} onPress={save} />}
    >
      <SavedCaller bind={bind} />
      <MoveFields bind={bind} />
      <MoreFields bind={bind} startOpen />
    </Screen>
  );
}

export function EnquiryForm({ navigation, route }) {
  const { id, customerId, paste } = route.params ?? {};
  const enquiry = useRecord('enquiries', id);
  const customer = useRecord('customers', enquiry.record?.customerId ?? customerId);
  if (!id && !customerId) return <NewEnquiry navigation={navigation} paste={Boolean(paste)} />;
  return (
    <Loaded result={id && !enquiry.record ? enquiry : customer} title={id ? 'Edit enquiry' : 'New enquiry'}>
      {(record) =>
        id ? (
          <EditEnquiry key={id} navigation={navigation} enquiry={enquiry.record} customer={record} />
        ) : (
          <NewEnquiry key={customerId} navigation={navigation} customer={record} />
        )
      }
    </Loaded>
  );
}
