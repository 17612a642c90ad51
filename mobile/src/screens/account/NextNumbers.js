import { dayOf, yearOf } from '@bilty/domain/days.js';
import { documentNumber, SERIES_LABELS } from '@bilty/domain/numbering.js';
import { businessPatch } from '@bilty/domain/schemas/account.js';
import { useState } from 'react';
import { Button, Card, Facts, FormSheet, Notice, NumberField, Text, toast } from '../../components';
import { ENDPOINTS } from '../../constants/endpoints';
import { changedFields } from '../../hooks/changedFields';
import { send } from '../../services/online';
import { useNow } from '../../services/reads';
import { SeriesGrid } from './BusinessFields';

const schema = businessPatch.pick({ nextNumbers: true });

function NextNumbersSheet({ business, onClose }) {
  const [opened] = useState(business.nextNumbers);
  // Only the raised ones are sent: colleagues may have used up the others meanwhile.
  async function save({ nextNumbers }) {
    await send('PATCH', ENDPOINTS.business, { nextNumbers: changedFields(opened, nextNumbers) });
    toast.success('Next numbers saved');
  }
  return (
    <FormSheet
      online
      title="Next numbers"
      schema={schema}
      defaults={{ nextNumbers: opened }}
      action="Confirm numbers"
      onSave={save}
      onClose={onClose}
    >
      <Text variant="caption">
        Raise a number to carry on from a paper book. It can never be lowered again, and it starts from 1 each
        January.
      </Text>
      <SeriesGrid>
        {(series, label) => (
          <NumberField whole name={`nextNumbers.${series}`} label={`Next ${label.toLowerCase()}`} />
        )}
      </SeriesGrid>
    </FormSheet>
  );
}

export function NextNumbers({ business }) {
  const year = yearOf(dayOf(useNow()));
  const [open, setOpen] = useState(false);
  const { prefixes, nextNumbers, numbersConfirmed } = business;
  return (
    <Card title="Next numbers">
      {!numbersConfirmed && (
        <Notice>
          Your data was restored from a backup. Check these against the last documents that you gave out, so
          that no number is used twice.
        </Notice>
      )}
      <Facts
        items={Object.entries(SERIES_LABELS).map(([series, label]) => [
          label,
          documentNumber(prefixes[series], year, nextNumbers[series]),
        ])}
      />
      <Button
        small
        variant={numbersConfirmed ? 'secondary' : 'primary'}
        title={numbersConfirmed ? 'Raise a number' : 'Check and confirm'}
        onPress={() => setOpen(true)}
      />
      {open && <NextNumbersSheet business={business} onClose={() => setOpen(false)} />}
    </Card>
  );
}
