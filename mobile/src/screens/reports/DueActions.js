import { formatDay } from '@bilty/domain/days.js';
import { formatMoneyBrief } from '@bilty/domain/money.js';
import { Button, Inline, Text, toast } from '../../components';
import { useSession } from '../../context/SessionContext';
import { callNumber } from '../../device/reach';
import { shareText } from '../../device/share';
import { useAction } from '../../hooks';
import styles from '../../styles/ReportTableStyles';

const reminderOf = ({ number, total, dueDate }, { name, upiId }) =>
  [
    `Namaste. A reminder from ${name}: ${formatMoneyBrief(total)} is unpaid on invoice ${number}, due ${formatDay(dueDate)}.`,
    upiId && `You can pay by UPI to ${upiId}.`,
    'Thank you.',
  ]
    .filter(Boolean)
    .join(' ');

/** Call and Remind, for a row of today's outstanding invoices. */
export function DueActions({ due }) {
  const { business } = useSession();
  const [call] = useAction(() => callNumber(due.phone));
  const [remind] = useAction(async () => {
    const { copied } = await shareText(reminderOf(due, business));
    if (copied) toast.success('Reminder copied. Paste it into a message.');
  });
  return (
    <Inline wrap gap="md" style={styles.reach}>
      <Text variant="small">{due.number}</Text>
      {due.phone ? (
        <Button
          variant="link"
          icon="call-outline"
          title="Call"
          label={`Call about ${due.number}`}
          onPress={call}
        />
      ) : null}
      <Button
        variant="link"
        icon="share-social-outline"
        title="Remind"
        label={`Remind about ${due.number}`}
        onPress={remind}
      />
    </Inline>
  );
}
