import { formatPhone } from '@bilty/domain/phone.js';
import { useNavigation } from '@react-navigation/native';
import { accessLabel, Card, Divider, Facts, Section, Text } from '../../components';
import { hasSurveyList, SurveyList } from '../../components/SurveyList';

export function Particulars({ enquiry }) {
  const navigation = useNavigation();
  const { id, customerPhone } = enquiry;
  const edit = (label, route, params) =>
    customerPhone && { title: 'Edit', label, onPress: () => navigation.navigate(route, params) };
  return (
    <>
      <Section title="Details" action={edit('Edit enquiry', 'EnquiryForm', { id })}>
        <Card>
          <Facts
            items={[
              ['Name', enquiry.customerName],
              ['Mobile', formatPhone(customerPhone) || 'Deleted'],
              ['Second number', formatPhone(enquiry.customerAltPhone)],
              ['Pickup address', enquiry.pickupAddress],
              ['Pickup floor', accessLabel(enquiry.pickupFloor, enquiry.pickupLift)],
              ['Drop address', enquiry.dropAddress],
              ['Drop floor', accessLabel(enquiry.dropFloor, enquiry.dropLift)],
              ['Also came from', enquiry.otherSources.join(', ')],
            ]}
          />
          {enquiry.note ? (
            <>
              <Divider />
              <Text selectable>{enquiry.note}</Text>
            </>
          ) : null}
        </Card>
      </Section>
      {hasSurveyList(enquiry) && (
        <Section title="Survey" action={edit('Edit the survey', 'Survey', { enquiryId: id })}>
          <Card>
            <SurveyList enquiry={enquiry} />
          </Card>
        </Section>
      )}
    </>
  );
}
