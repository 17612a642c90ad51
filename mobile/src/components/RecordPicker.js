import { RESOURCES } from '@bilty/domain/resources.js';
import { OPEN_STATUSES, UNPAID_STATUSES } from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useList } from '../services/reads';
import { List } from './List';
import { RecordRow } from './RecordRow';
import { Screen } from './Screen';
import { SearchBox } from './SearchBox';

/** What can be chosen of each resource, and where to `add` one when there is none. */
const CHOICES = {
  enquiries: {
    query: { status: OPEN_STATUSES.join() },
    none: { message: 'There is no open enquiry to plan for.' },
    add: (navigation) => navigation.navigate('EnquiryForm'),
  },
  jobs: {
    none: { icon: 'cube-outline', message: 'An invoice is made for a job. Add the job first.' },
    add: (navigation) => navigation.replace('JobForm'),
  },
  invoices: {
    query: { status: UNPAID_STATUSES.join() },
    placeholder: 'Name, phone or number',
    none: { icon: 'checkmark-done-outline', message: 'No invoice is waiting for payment.' },
    add: (navigation) => navigation.replace('InvoiceEditor'),
  },
};

/** A whole screen on which to choose the record that something new belongs to. */
export function RecordPicker({ resource, title, onChoose }) {
  const navigation = useNavigation();
  const { query, placeholder = 'Name, phone or city', none, add } = CHOICES[resource];
  const { noun } = RESOURCES[resource];
  const subtitle = `Choose the ${noun}`;
  const empty = { ...none, action: { title: `Add ${noun}`, onPress: () => add(navigation) } };
  const [q, setQ] = useState('');
  const list = useList(resource, { ...query, q });
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      search={<SearchBox placeholder={placeholder} label={subtitle} onSearch={setQ} />}
      scroll={false}
    >
      <List
        list={list}
        renderItem={(record) => (
          <RecordRow resource={resource} record={record} onPress={() => onChoose(record)} />
        )}
        empty={q ? { icon: 'search-outline', message: `Nothing matches “${q}”.` } : empty}
      />
    </Screen>
  );
}
