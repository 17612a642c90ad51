import { customerMeant } from '@bilty/domain/enquiry-capture.js';
import { formatPhone, normalizePhone, partialPhone } from '@bilty/domain/phone.js';
import { OPEN_STATUSES } from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { counted, customerName, dotted, Notice, routeLabel, Row, Text } from '../../components';
import { useSession } from '../../context/SessionContext';
import { useList, useMembers } from '../../services/reads';
import { nameIn } from './wording';

const DIGITS_TO_SUGGEST = 4;
const LETTERS_TO_SUGGEST = 3;
const MOST_SUGGESTED = 3;

/** Who the typed number and name may be: `sharing` have the number, and `meant` is the one that they name. */
export function useCustomerMatch({ phone: typed, name }) {
  const phone = normalizePhone(typed);
  const sharing = useList('customers', { phone }, { enabled: phone !== null }).items;
  const digits = partialPhone(typed) ?? '';
  const byPhone = !phone && digits.length >= DIGITS_TO_SUGGEST && digits;
  const byName = !typed.trim() && name.trim().length >= LETTERS_TO_SUGGEST && name.trim().slice(0, 100);
  const q = byPhone || byName || null;
  const found = useList('customers', { q }, { enabled: q !== null }).items.slice(0, MOST_SUGGESTED);
  return {
    sharing,
    meant: customerMeant(name, sharing),
    byPhone: byPhone ? found : [],
    byName: byName ? found : [],
  };
}

export function CustomerSuggestions({ customers, onChoose }) {
  if (customers.length === 0) return null;
  return (
    <View>
      {customers.map((customer) => (
        <Row
          key={customer.id}
          icon="person-outline"
          title={customerName(customer)}
          subtitle={customer.name && formatPhone(customer.phone)}
          trailing={
            <Text variant="strong" tone="green">
              Use
            </Text>
          }
          onPress={() => onChoose(customer)}
        />
      ))}
    </View>
  );
}

/** What the business already knows of someone who has the typed number. It informs, and never refuses. */
export function KnownCustomer({ customer, meant, onChoose }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const members = useMembers();
  const [enquiry] = useList('enquiries', { customerId: customer.id, status: OPEN_STATUSES.join(',') }).items;
  const jobs = useList('jobs', { customerId: customer.id });
  const tone = enquiry ? 'amber' : 'green';
  const holder = enquiry?.assigneeId === member.id ? 'you' : nameIn(members, enquiry?.assigneeId);
  const route = enquiry && routeLabel(enquiry);
  const lastRoute = jobs.items[0] && routeLabel(jobs.items[0]);

  const use = { title: 'Use', label: `Use ${customerName(customer)}`, onPress: () => onChoose(customer) };
  const open = { title: 'Open', onPress: () => navigation.navigate('EnquiryDetail', { id: enquiry.id }) };
  const standing = meant ? 'is already a customer.' : 'also has this number.';

  return (
    <Notice tone={tone} action={enquiry ? open : !meant && use}>
      <Text variant="label" tone={tone}>
        {customer.name ?? 'This caller'}
      </Text>{' '}
      {enquiry ? `has an open enquiry${route ? `, ${route},` : ''} with ${holder}.` : standing}
      {jobs.total > 0 &&
        `\n${dotted(`${counted(jobs.total, 'job')} so far`, lastRoute && `last ${lastRoute}`)}`}
    </Notice>
  );
}
