import { formatWhen } from '@bilty/domain/days.js';
import { SCHEDULE_TYPES } from '@bilty/domain/statuses.js';
import { useSession } from '../../context/SessionContext';
import { navigationRef } from '../../navigation/navigationRef';
import { createRecord, updateRecord } from '../../services/changes';
import { useMembers, useNow, useRecord } from '../../services/reads';
import { Button } from '../Button';
import { toast } from '../Toast';
import { customerLabel } from '../words';
import { TimeSheet } from './TimeSheet';
import { useOpenItems } from './useOpenItems';

const QUESTIONS = { followup: 'When will you follow up?', survey: 'When is the survey?' };

/** Plans the next survey or follow-up. One that is already planned moves, so that two never ring. */
export function NextStepSheet({ about, type, onClose }) {
  const { enquiryId } = about;
  const { record: enquiry } = useRecord('enquiries', enquiryId);
  const assignee = useMembers().find((member) => member.active && member.id === enquiry?.assigneeId);
  const { member: me } = useSession();
  const items = useOpenItems(enquiryId);
  const now = useNow();
  const planned = items.find((item) => item.type === type);
  const kept = planned ?? items[0];

  async function plan(at) {
    if (planned) await updateRecord('scheduleItems', planned, { at });
    else await createRecord('scheduleItems', { enquiryId, type, at, assigneeId: assignee?.id });
    toast.success(`${SCHEDULE_TYPES[type]}: ${formatWhen(at, now)}`);
    onClose();
  }

  function quote() {
    onClose();
    navigationRef.navigate('QuotationEditor', { enquiryId });
  }

  const skip = kept
    ? `Keep the ${SCHEDULE_TYPES[kept.type].toLowerCase()} (${formatWhen(kept.at, now)})`
    : 'Decide later';
  return (
    <TimeSheet
      item={planned ?? { type, assigneeId: (assignee ?? me).id }}
      title={QUESTIONS[type]}
      subtitle={customerLabel(about)}
      onChoose={plan}
      onClose={onClose}
      footer={
        <>
          {enquiry?.status === 'surveyed' && (
            <Button
              small
              variant="secondary"
              icon="document-text-outline"
              title="Quote now"
              onPress={quote}
            />
          )}
          <Button variant="link" title={skip} onPress={onClose} />
        </>
      }
    />
  );
}
