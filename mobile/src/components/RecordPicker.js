import { useState } from 'react';
import { useList } from '../services/reads';
import { List } from './List';
import { RecordRow } from './RecordRow';
import { Screen } from './Screen';
import { SearchBox } from './SearchBox';

/** A whole screen on which to choose the record that something new belongs to. */
export function RecordPicker({ resource, query, title, subtitle, placeholder, empty, onChoose }) {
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
