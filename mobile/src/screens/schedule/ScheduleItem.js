import { formatWhen } from '@bilty/domain/days.js';
import { SCHEDULE_TYPES } from '@bilty/domain/statuses.js';
import { Card, Facts, Loaded, Screen } from '../../components';
import { RecordPicker } from '../../components/RecordPicker';
import { useMembers, useNow, useRecord } from '../../services/reads';
import { EnquiryLink } from './ItemFields';
import { NewItem } from './NewItem';
import { OpenItem } from './OpenItem';

function ClosedItem({ item, enquiry }) {
  const now = useNow();
  const assignee = useMembers().find(({ id }) => id === item.assigneeId);
  return (
    <Screen title={SCHEDULE_TYPES[item.type]}>
      <EnquiryLink enquiry={enquiry} />
      <Card>
        <Facts
          items={[
            ['Planned for', formatWhen(item.at, now)],
            [item.dropped ? 'Closed with the enquiry' : 'Done', item.doneAt && formatWhen(item.doneAt, now)],
            ['Assigned to', assignee?.name],
            ['Note', item.note],
          ]}
        />
      </Card>
    </Screen>
  );
}

export function ScheduleItem({ navigation, route }) {
  const { id, enquiryId, type, day } = route.params ?? {};
  const itemResult = useRecord('scheduleItems', id);
  const item = itemResult.record;
  const enquiryResult = useRecord('enquiries', item?.enquiryId ?? enquiryId);

  if (!id && !enquiryId) {
    return (
      <RecordPicker
        resource="enquiries"
        title="Add to the schedule"
        onChoose={(enquiry) => navigation.setParams({ enquiryId: enquiry.id })}
      />
    );
  }

  const Item = item?.done ? ClosedItem : OpenItem;
  return (
    <Loaded result={id && !item ? itemResult : enquiryResult} title="Schedule">
      {(enquiry) =>
        item ? (
          <Item key={id} {...{ item, enquiry }} />
        ) : (
          <NewItem key={enquiry.id} {...{ enquiry, type, day }} />
        )
      }
    </Loaded>
  );
}
