import { formatDay } from '@bilty/domain/days.js';
import { sum } from '@bilty/domain/money.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, counted, dotted, Icon, routeLabel, Row, Text } from '../../components';
import { PriceGuide } from '../../components/PriceGuide';
import { hasSurveyList, SurveyList } from '../../components/SurveyList';

function Survey({ enquiry, startsOpen }) {
  const [open, setOpen] = useState(startsOpen);
  const pieces = sum(enquiry.inventory.map((line) => line.qty));
  return (
    <View>
      <Row
        icon="clipboard-outline"
        tone="amber"
        title="Survey list"
        label={`${open ? 'Hide' : 'Show'} the survey list`}
        subtitle={dotted(pieces > 0 && counted(pieces, 'item'), enquiry.accessNotes && 'Access notes')}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />}
        onPress={() => setOpen(!open)}
      />
      {open && <SurveyList enquiry={enquiry} />}
    </View>
  );
}

/** What is known about a move, for the person who prices it. With `roomy`, the survey's list starts open. */
export function MoveBrief({ enquiry, roomy }) {
  const { goodsType, hasVehicle, moveDate } = enquiry;
  return (
    <Card>
      <View>
        <Text variant="heading">{routeLabel(enquiry) ?? 'Route not set'}</Text>
        <Text variant="caption">
          {dotted(
            goodsType,
            hasVehicle && 'With a vehicle',
            moveDate ? formatDay(moveDate) : 'Date not fixed',
          )}
        </Text>
      </View>
      <PriceGuide enquiryId={enquiry.id} />
      {hasSurveyList(enquiry) && <Survey enquiry={enquiry} startsOpen={roomy} />}
    </Card>
  );
}
