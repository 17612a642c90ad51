import { formatDay } from '@bilty/domain/days.js';
import { formatPhone } from '@bilty/domain/phone.js';
import { useState } from 'react';
import { Button, Card, counted, dotted, Facts, routeLabel, Row, Section, Text } from '../../components';

const FIRST_FEW = 3;

export const enquiryCount = (count) => counted(count, 'enquiry', 'enquiries');

export function Totals({ outcome: { created, skipped, repeated }, done }) {
  return (
    <Card>
      <Facts
        items={[
          [done ? 'Added' : 'New enquiries', String(created), { strong: true, tone: 'green' }],
          ['Repeats, left out', repeated ? String(repeated) : null],
          [
            'With a problem, left out',
            skipped > repeated ? String(skipped - repeated) : null,
            { tone: 'red' },
          ],
        ]}
      />
    </Card>
  );
}

export function Problems({ outcome: { rows, skipped, repeated } }) {
  const [all, setAll] = useState(false);
  const faulty = rows.filter((row) => row.problem);
  if (!faulty.length) return null;
  const shown = all ? faulty : faulty.slice(0, FIRST_FEW);
  const unlisted = skipped - repeated - faulty.length;
  return (
    <Section title="Rows with a problem">
      <Card rows>
        {shown.map((row) => (
          <Row
            key={row.line}
            title={dotted(`Line ${row.line}`, row.name?.slice(0, 60))}
            subtitle={row.problem}
            subtitleTone="red"
          />
        ))}
      </Card>
      {shown.length < faulty.length && (
        <Button variant="link" title="Show more problems" onPress={() => setAll(true)} />
      )}
      <Text variant="caption">
        {all && unlisted > 0 ? `${unlisted} more are not listed. ` : ''}Correct these in the file and import
        it again. Nothing is added twice.
      </Text>
    </Section>
  );
}

export function FirstRows({ outcome, source }) {
  const rows = outcome.rows.filter((row) => !row.problem).slice(0, FIRST_FEW);
  if (!rows.length) return null;
  return (
    <Section title="First rows">
      <Card rows>
        {rows.map((row) => (
          <Row
            key={row.line}
            title={dotted(row.name, formatPhone(row.phone))}
            subtitle={dotted(routeLabel(row), row.moveDate && formatDay(row.moveDate), row.source ?? source)}
          />
        ))}
      </Card>
    </Section>
  );
}
