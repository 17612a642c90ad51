import { dayOf, formatDay } from '@bilty/domain/days.js';
import { NONE } from '@bilty/domain/filters.js';
import { Button, Chips, Columns, DateInput, dotted, FieldFrame, Notice, Sheet } from '../../components';
import { useSession } from '../../context/SessionContext';
import { useMembers, useNow } from '../../services/reads';
import { nameIn } from './wording';

const RANGES = [
  { label: 'Received', from: 'from', to: 'to' },
  { label: 'Moving', from: 'moveFrom', to: 'moveTo' },
];

export const isFiltered = (filters) => Object.values(filters).some(Boolean);

export function FilterNotice({ filters, onClear }) {
  const members = useMembers();
  const today = dayOf(useNow());
  const bound = (word, day) => (day ? ` ${word} ${formatDay(day, today)}` : '');
  const ranges = RANGES.filter(({ from, to }) => filters[from] || filters[to]).map(
    ({ label, from, to }) => label + bound('from', filters[from]) + bound('until', filters[to]),
  );
  return (
    <Notice
      tone="blue"
      icon="options-outline"
      action={{ title: 'Clear', label: 'Clear filters', onPress: onClear }}
    >
      {dotted(
        nameIn(members, filters.assigneeId),
        filters.source === NONE ? 'No source' : filters.source,
        ...ranges,
      )}
    </Notice>
  );
}

export function FilterSheet({ filters, total, onChange, onClose }) {
  const { member, business } = useSession();
  const colleagues = useMembers().filter((other) => other.active && other.id !== member.id);
  const bind = (name) => ({
    value: filters[name] ?? null,
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });
  const chips = (name, label, options) => (
    <FieldFrame label={label}>
      <Chips label={label} options={options} limit={6} {...bind(name)} />
    </FieldFrame>
  );
  const day = (name, label, limits) => (
    <FieldFrame label={label}>
      <DateInput label={label} placeholder="Any day" clearable {...limits} {...bind(name)} />
    </FieldFrame>
  );

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <Columns>
          <Button variant="secondary" title="Clear" onPress={() => onChange({})} />
          <Button title={total === null ? 'Show' : `Show ${total}`} onPress={onClose} />
        </Columns>
      }
    >
      {chips('assigneeId', 'Assigned to', [
        { value: null, label: 'Everyone' },
        { value: member.id, label: 'Mine' },
        ...colleagues.map(({ id, name }) => ({ value: id, label: name })),
      ])}
      {chips('source', 'Source', [
        { value: null, label: 'Any' },
        ...business.sources,
        { value: NONE, label: 'No source' },
      ])}
      {RANGES.map(({ label, from, to }) => (
        <Columns key={label}>
          {day(from, `${label} from`, { max: filters[to] ?? undefined })}
          {day(to, `${label} until`, { min: filters[from] ?? undefined })}
        </Columns>
      ))}
    </Sheet>
  );
}
