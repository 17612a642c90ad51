import { dayOf, formatTime, toMs } from '@bilty/domain/days.js';
import { quickTimes } from '@bilty/domain/follow-up-times.js';
import { clashesWith } from '@bilty/domain/schedule.js';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import {
  Card,
  Chip,
  ChipRows,
  ContactButtons,
  customerLabel,
  DateTimeField,
  dotted,
  MemberField,
  Notice,
  openRecord,
  routeLabel,
  Row,
  TextField,
} from '../../components';
import { useHeld, useNow } from '../../services/reads';

export function EnquiryLink({ enquiry }) {
  const navigation = useNavigation();
  return (
    <Card rows>
      <Row
        title={customerLabel(enquiry)}
        subtitle={dotted(enquiry.number, routeLabel(enquiry), enquiry.pickupAddress)}
        onPress={() => openRecord(navigation, 'enquiries', enquiry)}
        actions={<ContactButtons record={enquiry} />}
      />
    </Card>
  );
}

/** When, who and the note, for a new item or for the one with this `id`. */
export function ItemFields({ form, id }) {
  const now = useNow();
  const { type, at, assigneeId } = useWatch({ control: form.control });
  const clashes = clashesWith({ id, type, at, assigneeId }, useHeld('scheduleItems'));
  return (
    <Card>
      <DateTimeField
        name="at"
        label="When"
        min={dayOf(now)}
        warning={at && toMs(at) < now ? 'This time has passed' : null}
      />
      {clashes.map((other) => (
        <Notice key={other.id} icon="warning-outline">
          Clashes with the survey for {customerLabel(other)} at {formatTime(other.at)}.
        </Notice>
      ))}
      <ChipRows>
        {quickTimes(type, now).map((time) => (
          <Chip
            key={time.label}
            title={time.label}
            selected={time.at === at}
            onPress={() => form.setValue('at', time.at, { shouldValidate: true })}
          />
        ))}
      </ChipRows>
      <MemberField name="assigneeId" />
      <TextField name="note" label="Note" multiline />
    </Card>
  );
}
