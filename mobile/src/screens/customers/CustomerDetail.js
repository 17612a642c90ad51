import { formatPhone } from '@bilty/domain/phone.js';
import { stateFor } from '@bilty/domain/states.js';
import {
  Button,
  Card,
  Columns,
  confirm,
  customerName,
  Divider,
  Facts,
  IconButton,
  Loaded,
  Screen,
  tell,
  Text,
  toast,
} from '../../components';
import { useSession } from '../../context/SessionContext';
import { callNumber, openWhatsApp } from '../../device/reach';
import { useAction } from '../../hooks';
import { send } from '../../services/online';
import { useList, useRecord } from '../../services/reads';
import { CustomerHistory } from './CustomerHistory';

function Contact({ customer, onEdit }) {
  const [reach] = useAction((open) => open(customer.phone));
  return (
    <Card>
      <Facts
        items={[
          ['Name', customer.name],
          ['Mobile', formatPhone(customer.phone)],
          ['Second number', formatPhone(customer.altPhone)],
          ['E-mail', customer.email],
          ['Address', customer.address],
          ['State', stateFor(customer.stateCode)?.name],
          ['GSTIN', customer.gstin],
        ]}
      />
      {customer.notes ? <Text selectable>{customer.notes}</Text> : null}
      <Divider />
      <Columns>
        <IconButton icon="call-outline" tone="blue" caption="Call" onPress={() => reach(callNumber)} />
        <IconButton
          icon="logo-whatsapp"
          tone="green"
          caption="WhatsApp"
          onPress={() => reach(openWhatsApp)}
        />
        <IconButton icon="create-outline" tone="amber" caption="Edit" onPress={onEdit} />
      </Columns>
    </Card>
  );
}

function Customer({ navigation, customer }) {
  const { isOwner } = useSession();
  const { id } = customer;
  const name = customerName(customer);
  const jobs = useList('jobs', { customerId: id });

  const [remove] = useAction(
    async () => {
      if (jobs.items.length > 0) {
        await tell({
          title: `${name} cannot be deleted`,
          message: 'A customer who has jobs stays, because their documents are your records.',
        });
        return;
      }
      const agreed = await confirm({
        title: `Delete ${name}?`,
        message:
          'Their details are erased for good. Their enquiries and quotations are closed and stay without a name.',
        action: 'Delete',
        danger: true,
      });
      if (!agreed) return;
      await send('DELETE', `/customers/${id}`);
      toast.success('Customer deleted');
      navigation.navigate('Tabs', { screen: 'Customers' });
    },
    { failed: `${name} was not deleted` },
  );

  return (
    <Screen
      title={name}
      menu={[
        isOwner && {
          icon: 'document-text-outline',
          title: 'Statement of account',
          onPress: () => navigation.push('Report', { type: 'statement', customerId: id }),
        },
        isOwner && { icon: 'trash-outline', tone: 'red', title: 'Delete customer', onPress: remove },
      ]}
      onRefresh={jobs.refresh}
      footer={
        <Columns>
          <Button
            variant="secondary"
            title="New job"
            onPress={() => navigation.navigate('JobForm', { customerId: id })}
          />
          <Button
            title="New enquiry"
            onPress={() => navigation.navigate('EnquiryForm', { customerId: id })}
          />
        </Columns>
      }
    >
      <Contact customer={customer} onEdit={() => navigation.navigate('CustomerForm', { id })} />
      <CustomerHistory customerId={id} jobs={jobs} />
    </Screen>
  );
}

export function CustomerDetail({ navigation, route }) {
  const result = useRecord('customers', route.params?.id);
  return (
    <Loaded result={result} title="Customer">
      {(customer) => <Customer key={customer.id} navigation={navigation} customer={customer} />}
    </Loaded>
  );
}
