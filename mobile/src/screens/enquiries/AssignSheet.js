import { Loading, OptionList, Sheet, toast } from '../../components';
import { useAction } from '../../hooks';
import { updateRecord } from '../../services/changes';
import { useHeld, useMembers } from '../../services/reads';
import { countedEnquiries, nameIn } from './wording';

/** Hands enquiries over with their holder's surveys and follow-ups, so that the right phone rings. */
export function AssignSheet({ enquiries, onClose, onAssigned = onClose }) {
  const members = useMembers().filter((member) => member.active);
  const items = useHeld('scheduleItems');
  const many = enquiries.length > 1;

  const [assign, busy] = useAction(async (assigneeId) => {
    for (const enquiry of enquiries) {
      const handed = items.filter(
        (item) => item.enquiryId === enquiry.id && !item.done && item.assigneeId === enquiry.assigneeId,
      );
      await updateRecord('enquiries', enquiry, { assigneeId });
      for (const item of handed) await updateRecord('scheduleItems', item, { assigneeId });
    }
    toast.success(
      `${many ? countedEnquiries(enquiries.length) : 'Enquiry'} assigned to ${nameIn(members, assigneeId)}`,
    );
    onAssigned();
  });

  return (
    <Sheet title="Assign to" subtitle="Planned surveys and follow-ups go along." onClose={onClose}>
      {busy && many ? (
        <Loading />
      ) : (
        <OptionList
          label="Assign to"
          options={members.map(({ id, name }) => ({ value: id, label: name }))}
          value={many ? undefined : enquiries[0]?.assigneeId}
          onChoose={assign}
        />
      )}
    </Sheet>
  );
}
