import { dayOf } from '@bilty/domain/days.js';
import { LIMITS } from '@bilty/domain/schemas/fields.js';
import { CALL_OUTCOMES } from '@bilty/domain/statuses.js';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { logActivity, updateRecord } from '../../services/changes';
import { Button } from '../Button';
import { FieldFrame } from '../fields/FieldFrame';
import { Input } from '../fields/Input';
import { Sheet } from '../Sheet';
import { customerLabel } from '../words';
import { Choices } from './Choices';
import { useOpenItems } from './useOpenItems';

const answer = (outcome, icon, tone) => ({ outcome, title: CALL_OUTCOMES[outcome], icon, tone });

const REPLIES = [
  answer('call_back', 'time-outline', 'amber'),
  answer('interested', 'thumbs-up-outline', 'green'),
  answer('survey_fixed', 'clipboard-outline', 'blue'),
  answer('not_interested', 'thumbs-down-outline', 'red'),
];

const KINDS = {
  call: {
    title: 'How did the call go?',
    skip: 'I did not call',
    answers: [answer('no_answer', 'call-outline', 'slate'), ...REPLIES],
  },
  message: {
    title: 'How did the message go?',
    skip: 'I did not send it',
    answers: [{ outcome: null, title: 'Message sent', icon: 'checkmark-done', tone: 'slate' }, ...REPLIES],
  },
};

/** Logs a call or message, which is also the follow-up that was due. */
export function OutcomeSheet({ about, contact: { template, ...contact }, onLogged, onClose }) {
  const { enquiryId } = about;
  const items = useOpenItems(enquiryId);
  const [note, setNote] = useState('');
  const [log] = useAction(async (outcome) => {
    await logActivity({ ...contact, enquiryId, outcome, note: note.trim() || template });
    const due = items.filter((item) => item.type === 'followup' && item.day <= dayOf(contact.at));
    for (const item of due) await updateRecord('scheduleItems', item, { done: true });
    onLogged(outcome);
  });
  const { title, skip, answers } = KINDS[contact.kind];
  const noted = Boolean(note.trim());

  return (
    <Sheet
      title={title}
      subtitle={customerLabel(about)}
      onClose={noted ? () => log(null) : onClose}
      footer={noted ? null : <Button variant="link" title={skip} onPress={onClose} />}
    >
      <FieldFrame label="Note (optional)">
        <Input label="Note (optional)" value={note} onChangeText={setNote} maxLength={LIMITS.note} />
      </FieldFrame>
      <Choices choices={answers.map((choice) => ({ ...choice, onPress: () => log(choice.outcome) }))} />
    </Sheet>
  );
}
