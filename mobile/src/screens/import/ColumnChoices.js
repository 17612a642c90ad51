import { IMPORT_FIELDS } from '@bilty/domain/import/columns.js';
import { useState } from 'react';
import { Card, OptionSheet, Row, Section } from '../../components';

const NONE = 'none';

/** Each column of the file and what it is read as. `onChange` gets `{field: index or 'none'}` for every field. */
export function ColumnChoices({ headings, columns, onChange }) {
  const [open, setOpen] = useState(null);
  const fields = Object.keys(IMPORT_FIELDS);
  const fieldAt = (index) => fields.find((field) => columns[field] === index);

  function assign(chosen) {
    const kept = (field) => (columns[field] === open ? NONE : (columns[field] ?? NONE));
    onChange(Object.fromEntries(fields.map((field) => [field, field === chosen ? open : kept(field)])));
  }

  return (
    <Section title="Columns">
      <Card rows>
        {headings.map((heading, index) => {
          const label = IMPORT_FIELDS[fieldAt(index)]?.label;
          return (
            <Row
              key={index}
              title={heading}
              subtitle={label ? `Read as ${label}` : 'Not imported'}
              subtitleTone={label ? 'green' : 'amber'}
              onPress={() => setOpen(index)}
            />
          );
        })}
      </Card>
      <OptionSheet
        visible={open !== null}
        title={`What is in "${headings[open]}"?`}
        options={[
          ...fields.map((value) => ({ value, label: IMPORT_FIELDS[value].label })),
          { value: NONE, label: 'Do not import' },
        ]}
        value={fieldAt(open) ?? NONE}
        onChoose={assign}
        onClose={() => setOpen(null)}
      />
    </Section>
  );
}
