import { dayOf, formatTime, ist, toMs } from '@bilty/domain/days.js';
import { quickTimes } from '@bilty/domain/follow-up-times.js';
import { clashesWith } from '@bilty/domain/schedule.js';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useHeld, useNow } from '../../services/reads';
import { Button } from '../Button';
import { DateInput } from '../fields/DateFields';
import { FieldFrame } from '../fields/FieldFrame';
import { Sheet } from '../Sheet';
import { customerLabel, dotted } from '../words';
import { Choices } from './Choices';

/** Asks when a survey or follow-up is: one tap on a usual time, or any other from the picker. */
export function TimeSheet({ item, onChoose, footer, ...sheet }) {
  const now = useNow();
  const [other, setOther] = useState(null);
  const [choose, busy] = useAction(onChoose);
  const passed = Boolean(other) && toMs(other) < now;
  const items = useHeld('scheduleItems');

  function clashAt(at) {
    const [clash] = clashesWith({ ...item, at }, items);
    return clash && `Clashes with ${customerLabel(clash)}`;
  }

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
        choices={quickTimes(item.type, now).map(({ label, at }) => ({
          title: label,
          note: dotted(`${ist(at).format('ddd D MMM')}, ${formatTime(at)}`, clashAt(at)),
          tone: clashAt(at) && 'amber',
          onPress: () => choose(at),
        }))}
      />
      <FieldFrame
        label="Another time"
        error={passed ? 'This time has passed' : null}
        warning={clashAt(other)}
      >
        <DateInput label="Another time" withTime min={dayOf(now)} value={other} onChange={setOther} />
      </FieldFrame>
    </Sheet>
  );
}
