import { AGES, FILTER_LABELS } from '@bilty/domain/reports/catalogue.js';
import { reportQuery } from '@bilty/domain/schemas/reports.js';
import { Button, CustomerField, Sheet, SheetField } from '../../components';
import { useSession } from '../../context/SessionContext';
import { useSchemaForm } from '../../hooks';
import { useMembers } from '../../services/reads';

/** The parameters that set each of the filters `names` to its value in `values`, or take it off. */
export const filterParams = (names, values = {}) =>
  Object.fromEntries(names.map((name) => [name, values[name] ?? undefined]));

export function ReportFilters({ names, scope, onChange, onClose }) {
  const { business } = useSession();
  const options = {
    memberId: useMembers().map(({ id, name }) => ({ value: id, label: name })),
    source: business.sources,
    age: Object.entries(AGES).map(([value, { label }]) => ({ value, label })),
  };
  const form = useSchemaForm({ schema: reportQuery, defaults: filterParams(names, scope) });
  const apply = form.submit((values) => {
    onChange(filterParams(names, values));
    onClose();
  });
  return (
    <Sheet
      title="Filter"
      form={form}
      onClose={onClose}
      footer={<Button title="Show report" onPress={apply} />}
    >
      {names.map((name) =>
        name === 'customerId' ? (
          <CustomerField key={name} />
        ) : (
          <SheetField key={name} name={name} label={FILTER_LABELS[name]} options={options[name]} none="All" />
        ),
      )}
    </Sheet>
  );
}
