import { dayOf } from '@bilty/domain/days.js';
import { periodsOf, rangeAround, shift } from '@bilty/domain/ranges.js';
import { sourceSpends } from '@bilty/domain/schemas/account.js';
import { useState } from 'react';
import {
  Failed,
  FormSheet,
  Loading,
  MoneyField,
  OnlineButton,
  OptionSheet,
  Sheet,
  toast,
} from '../../components';
import { useSession } from '../../context/SessionContext';
import { send } from '../../services/online';
import { useAnswer, useNow } from '../../services/reads';

const PATH = '/source-spend';
const MONTHS_BACK = 23;

function recentMonths(today) {
  const { from } = rangeAround(shift(today, 'month', -MONTHS_BACK), 'month');
  return periodsOf({ from, to: today }, 'month')
    .map((period) => ({ value: period.from.slice(0, 7), label: period.title }))
    .reverse();
}

function SpendForm({ month, stored, ...sheet }) {
  const { business } = useSession();
  const [before] = useState(() =>
    [...new Set([...business.sources, ...stored.map(({ source }) => source)])].map((source) => ({
      source,
      month,
      amount: stored.find((spend) => spend.source === source)?.amount ?? 0,
    })),
  );
  async function save({ spends }) {
    for (const spend of spends.filter(({ amount }, index) => amount !== before[index].amount))
      await send('PUT', PATH, spend);
    toast.success('Spend saved');
  }
  return (
    <FormSheet
      {...sheet}
      online
      schema={sourceSpends}
      defaults={{ spends: before }}
      action="Save spend"
      onSave={save}
    >
      {before.map(({ source }, index) => (
        <MoneyField key={source} name={`spends.${index}.amount`} label={source} blank={0} />
      ))}
    </FormSheet>
  );
}

function MonthSpend({ month: { value: month, label }, onClose }) {
  const [openedAt] = useState(Date.now);
  const result = useAnswer(PATH, { from: month, to: month });
  const sheet = { title: `Spend in ${label}`, onClose };
  // A form reads its defaults once, so it waits for an answer newer than the one kept on the phone.
  if (result.data && result.updatedAt >= openedAt)
    return <SpendForm {...sheet} month={month} stored={result.data.items} />;
  return (
    <Sheet {...sheet}>
      {result.error ? <Failed error={result.error} onRetry={result.refresh} /> : <Loading />}
    </Sheet>
  );
}

export function SourceSpend() {
  const months = recentMonths(dayOf(useNow()));
  const [choosing, setChoosing] = useState(false);
  const [month, setMonth] = useState(null);
  return (
    <>
      <OnlineButton
        small
        variant="secondary"
        icon="cash-outline"
        title="Enter monthly spend"
        onPress={() => setChoosing(true)}
      />
      <OptionSheet
        visible={choosing}
        title="Spend in which month?"
        options={months}
        onChoose={(chosen) => setMonth(months.find(({ value }) => value === chosen))}
        onClose={() => setChoosing(false)}
      />
      {month && <MonthSpend month={month} onClose={() => setMonth(null)} />}
    </>
  );
}
