import { JOB_STATUSES } from '@bilty/domain/statuses.js';
import { useState } from 'react';
import { Chips, counted, List, RecordRow, Screen, SearchBox } from '../../components';
import { useList } from '../../services/reads';

const FILTERS = { all: 'All', ...JOB_STATUSES };

function emptyMessage(query, status) {
  if (query) return `No job matches “${query}”.`;
  return status
    ? `No job is ${JOB_STATUSES[status].label.toLowerCase()}.`
    : 'No jobs yet. Add the first one.';
}

export function Jobs({ navigation }) {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const status = filter === 'all' ? undefined : filter;
  const list = useList('jobs', { status, q: query || undefined });
  const add = () => navigation.navigate('JobForm');
  const filled = list.items.length > 0;
  return (
    <Screen
      title="Jobs"
      subtitle={filled ? counted(list.total, 'job') : undefined}
      search={<SearchBox placeholder="Name, phone or city" label="Search jobs" onSearch={setQuery} />}
      top={<Chips scroll label="Status" options={FILTERS} value={filter} onChange={setFilter} />}
      scroll={false}
      fab={filled && { title: 'Job', onPress: add }}
    >
      <List
        list={list}
        renderItem={(job) => <RecordRow resource="jobs" record={job} />}
        empty={{
          icon: 'cube-outline',
          message: emptyMessage(query, status),
          action: { title: 'Add job', onPress: add },
        }}
      />
    </Screen>
  );
}
