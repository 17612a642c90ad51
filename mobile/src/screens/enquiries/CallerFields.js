import { formatPhone } from '@bilty/domain/phone.js';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, PhoneField, TextField } from '../../components';
import { CustomerSuggestions, KnownCustomer, useCustomerMatch } from './CustomerMatch';

const MOST_SHOWN = 3;

/** The number and name of a new enquiry. `onKnown` hears the known customer that they mean, or null. */
export function NewCaller({ form, bind, autoFocus, onKnown }) {
  const [phone, name] = useWatch({ name: ['phone', 'name'] });
  const { sharing, meant, byPhone, byName } = useCustomerMatch({ phone, name });
  useEffect(() => onKnown(meant), [meant, onKnown]);

  function choose(customer) {
    form.setValue('phone', formatPhone(customer.phone), { shouldValidate: true });
    form.setValue('name', customer.name ?? '');
    form.focus('fromCity');
  }

  return (
    <Card>
      <PhoneField
        {...bind('phone', 'name')}
        placeholder="The number is enough to save"
        autoFocus={autoFocus}
      />
      <CustomerSuggestions customers={byPhone} onChoose={choose} />
      {sharing.slice(0, MOST_SHOWN).map((customer) => (
        <KnownCustomer key={customer.id} customer={customer} meant={customer === meant} onChoose={choose} />
      ))}
      <TextField
        {...bind('name', 'fromCity')}
        label="Name"
        placeholder={meant?.name ?? (phone ? 'Optional' : 'Or find a customer by name')}
        hint={
          sharing.length > 0 && !meant ? 'Will be saved as a new customer on the same number.' : undefined
        }
        autoCapitalize="words"
        autoComplete="off"
      />
      <CustomerSuggestions customers={byName} onChoose={choose} />
    </Card>
  );
}

export function SavedCaller({ bind }) {
  return (
    <Card>
      <PhoneField {...bind('phone', 'name')} />
      <TextField
        {...bind('name', 'fromCity')}
        label="Name"
        hint="A change here also changes the customer's record."
        autoCapitalize="words"
      />
    </Card>
  );
}
