import { useNavigation } from '@react-navigation/native';
import { Card, Row, Section } from '../../components';
import { useSession } from '../../context/SessionContext';

export function FirstSteps({ started }) {
  const navigation = useNavigation();
  const { isOwner } = useSession();
  const step = (route, row) => <Row {...row} onPress={() => navigation.navigate(route)} />;
  return (
    <Section title="First steps">
      <Card rows>
        {step('EnquiryForm', {
          icon: 'call-outline',
          tone: 'green',
          title: 'Note your first caller',
          subtitle: 'A phone number is enough. Your figures start from there.',
        })}
        {step('EnquiryImport', {
          icon: 'download-outline',
          tone: 'blue',
          title: 'Bring in the leads you have',
          subtitle: 'From a spreadsheet or a lead site’s file.',
        })}
        {isOwner &&
          step('BusinessProfile', {
            icon: 'business-outline',
            tone: 'purple',
            title: 'Set up your letterhead',
            subtitle: 'Logo, bank details and terms for quotations and invoices.',
          })}
        {isOwner &&
          !started.staff &&
          step('Staff', {
            icon: 'people-outline',
            tone: 'amber',
            title: 'Bring in your team',
            subtitle: 'They sign in with their own numbers.',
          })}
      </Card>
    </Section>
  );
}
