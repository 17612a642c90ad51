import { dayOf, formatTime, ist, toMs } from '@bilty/domain/days.js';
import { quickTimes } from '@bilty/domain/follow-up-times.js';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../services/reads';
import { Button } from '../Button';
import { DateInput } from '../fields/DateFields';
import { FieldFrame } from '../fields/FieldFrame';
import { Sheet } from '../Sheet';
import { Choices } from './Choices';

/** Asks when a survey or follow-up is: one tap on a usual time, or any other from the picker. */
export function TimeSheet({ type, onChoose, footer, ...sheet }) {
  const now = useNow();
  const [other, setOther] = useState(null);
  const [choose, busy] = useAction(onChoose);
  const passed = Boolean(other) && toMs(other) < now;
  return (
    <Sheet
      {...sheet}
      footer={
        other ? (
          <Button title="Set this time" busy={busy} disabled={passed} onPress={() => choose(other)} />
        ) : (
          footer
        )
      }
    >
      <Choices
        choices={quickTimes(type, now).map(({ label, at }) => ({
          title: label,
          note: `${ist(at).format('ddd D MMM')}, ${formatTime(at)}`,
          onPress: () => choose(at),
        }))}
      />
      <FieldFrame label="Another time" error={passed ? 'This time has passed' : null}>
        <DateInput label="Another time" withTime min={dayOf(now)} value={other} onChange={setOther} />
      </FieldFrame>
    </Sheet>
  );
}
