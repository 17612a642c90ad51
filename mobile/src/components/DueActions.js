import { formatDay } from '@bilty/domain/days.js';
import { formatMoneyBrief } from '@bilty/domain/money.js';
import { useSession } from '../context/SessionContext';
import { callNumber } from '../device/reach';
import { shareText } from '../device/share';
import { useAction } from '../hooks/useAction';
import { IconButton } from './Button';
import { Inline } from './Layout';
import { toast } from './Toast';

const reminderOf = ({ number, total, dueDate }, { name, upiId }) =>
  [
    `Namaste. A reminder from ${name}: ${formatMoneyBrief(total)} is unpaid on invoice ${number}, due ${formatDay(dueDate)}.`,
    upiId && `You can pay by UPI to ${upiId}.`,
    'Thank you.',
  ]
    .filter(Boolean)
    .join(' ');

/** Call and Remind for an unpaid invoice. `due` is `{number, dueDate, phone}` and its balance as `total`. */
export function DueActions({ due }) {
  const { business } = useSession();
  const [call] = useAction(() => callNumber(due.phone));
  const [remind] = useAction(async () => {
    const { copied } = await shareText(reminderOf(due, business));
    if (copied) toast.success('Reminder copied. Paste it into a message.');
  });
  return (
    <Inline gap="xs">
      {due.phone ? (
        <IconButton icon="call-outline" tone="blue" label={`Call about ${due.number}`} onPress={call} />
      ) : null}
      <IconButton
        icon="paper-plane-outline"
        tone="green"
        label={`Remind about ${due.number}`}
        onPress={remind}
      />
    </Inline>
  );
}
