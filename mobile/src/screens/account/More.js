import { ROLES } from '@bilty/domain/statuses.js';
import { useState } from 'react';
import { Card, confirm, counted, dotted, Row, Screen } from '../../components';
import { useSession } from '../../context/SessionContext';
import { useSync } from '../../context/SyncContext';
import { useAction } from '../../hooks';
import { DeletionNotice } from './DeletionNotice';
import { formatIdentity } from './identity';
import { NameSheet } from './StaffSheets';

const WORK = [
  {
    route: 'Schedule',
    icon: 'calendar-outline',
    tone: 'amber',
    title: 'Schedule',
    subtitle: 'Surveys and follow-ups',
  },
  {
    route: 'Reports',
    icon: 'stats-chart-outline',
    tone: 'purple',
    title: 'Reports',
    subtitle: 'Tables, charts and downloads',
  },
  {
    route: 'EnquiryImport',
    icon: 'cloud-upload-outline',
    tone: 'blue',
    title: 'Import enquiries',
    subtitle: 'From a CSV or Excel file',
  },
];

const BUSINESS = [
  {
    route: 'BusinessProfile',
    icon: 'business-outline',
    title: 'Business profile',
    subtitle: 'Logo, GST, numbering and bank details',
  },
  {
    route: 'Staff',
    icon: 'people-outline',
    title: 'Staff',
    subtitle: 'Invite and manage your team',
    ownerOnly: true,
  },
  {
    route: 'EnquirySettings',
    icon: 'options-outline',
    title: 'Enquiry settings',
    subtitle: 'Sources and message templates',
    ownerOnly: true,
  },
];

const PRIVACY = [
  { route: 'About', icon: 'information-circle-outline', tone: 'slate', title: 'About and privacy' },
  { route: 'DeleteData', icon: 'trash-outline', tone: 'red', title: 'Delete my data' },
];

export function More({ navigation }) {
  const { member, business, isOwner, signOut } = useSession();
  const { pendingCount } = useSync();
  const [renaming, setRenaming] = useState(false);

  const [leave] = useAction(async () => {
    const message =
      pendingCount > 0
        ? `${counted(pendingCount, 'change has', 'changes have')} not reached the server. Unsent work stays on this phone until you sign in here again.`
        : 'You will need a new code to sign in again.';
    if (await confirm({ title: 'Sign out?', message, action: 'Sign out', danger: pendingCount > 0 }))
      await signOut();
  });

  const rows = (links) =>
    links
      .filter((link) => isOwner || !link.ownerOnly)
      .map(({ route, ownerOnly, ...row }) => (
        <Row key={route} {...row} onPress={() => navigation.navigate(route)} />
      ));

  return (
    <Screen title="More" subtitle={business.name}>
      {isOwner && <DeletionNotice />}
      <Card rows>
        <Row
          icon="person-outline"
          title={member.name}
          subtitle={dotted(ROLES[member.role], formatIdentity(member.identity))}
          trailing="Edit"
          onPress={() => setRenaming(true)}
        />
      </Card>
      <Card rows>{rows(WORK)}</Card>
      <Card rows>{rows(BUSINESS)}</Card>
      <Card rows>
        {rows(PRIVACY)}
        <Row icon="log-out-outline" tone="slate" title="Sign out" trailing={null} onPress={leave} />
      </Card>
      {renaming && <NameSheet member={member} onClose={() => setRenaming(false)} />}
    </Screen>
  );
}
