import { useState } from 'react';
import { List, RecordRow, Screen, SearchBox } from '../../components';
import { useList } from '../../services/reads';

/** A whole screen on which to choose the job or the invoice that a new document belongs to. */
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
