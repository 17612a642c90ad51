import { useState } from 'react';
import { counted, List, RecordRow, Screen, SearchBox } from '../../components';
import { useList } from '../../services/reads';

export function Customers({ navigation }) {
  const [query, setQuery] = useState('');
  const list = useList('customers', { q: query || undefined });
  const add = () => navigation.navigate('CustomerForm');
  const filled = list.items.length > 0;
  return (
    <Screen
      title="Customers"
      subtitle={filled ? counted(list.total, ...(query ? ['match', 'matches'] : ['customer'])) : undefined}
      search={<SearchBox placeholder="Name or phone" label="Search customers" onSearch={setQuery} />}
      scroll={false}
      fab={filled && { title: 'Customer', onPress: add }}
    >
      <List
        list={list}
        renderItem={(customer) => <RecordRow resource="customers" record={customer} />}
        empty={{
          icon: 'people-outline',
          message: query ? `No customer matches “${query}”.` : 'No customers yet. Each enquiry adds one.',
          action: { title: 'Add customer', onPress: add },
        }}
      />
    </Screen>
  );
}
