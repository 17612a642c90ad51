import { suggestedState } from '@bilty/domain/enquiry-capture.js';
import { stateFor } from '@bilty/domain/states.js';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import {
  Card,
  EmailField,
  Icon,
  MemberField,
  PhoneField,
  PlaceFields,
  Row,
  StateField,
  TextField,
} from '../../components';

const END_FIELDS = ['pickup', 'drop'].flatMap((end) => [`${end}Address`, `${end}Floor`]);
const TYPED = ['note', 'altPhone', 'email', ...END_FIELDS];

function CustomerState() {
  const suggested = stateFor(suggestedState(useWatch({ name: 'fromCity' })) ?? '')?.name;
  return (
    <StateField
      label="Customer's state"
      none="Not chosen"
      hint={suggested && `If none is on record, ${suggested} is taken from the pickup city.`}
    />
  );
}

/** What few calls need, folded away until it is asked for or holds a mistake. */
export function MoreFields({ bind, startOpen, assignable }) {
  const [asked, setAsked] = useState(null);
  const { errors } = useFormState();
  const faulty = TYPED.some((name) => errors[name]);
  if (faulty && !asked) setAsked(true);
  const open = asked ?? startOpen;

  return (
    <>
      <Card rows>
        <Row
          title="More details"
          subtitle={`Note, ${assignable ? 'assignee, ' : ''}addresses, second number`}
          trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => setAsked(!open)}
        />
      </Card>
      {open && (
        <>
          <Card>
            <TextField name="note" label="Note" multiline />
            {assignable && <MemberField name="assigneeId" />}
          </Card>
          <Card>
            <PlaceFields end="pickup" />
            <PlaceFields end="drop" />
          </Card>
          <Card>
            <PhoneField name="altPhone" label="Second number" />
            <EmailField {...bind('email')} />
            <CustomerState />
          </Card>
        </>
      )}
    </>
  );
}
