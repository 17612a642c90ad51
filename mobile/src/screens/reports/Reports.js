import { REPORTS } from '@bilty/domain/reports/catalogue.js';
import { Card, Row, Screen, Section } from '../../components';
import { useSession } from '../../context/SessionContext';

const SHELVES = [
  {
    title: 'Money',
    tone: 'green',
    icons: {
      revenue: 'trending-up-outline',
      collections: 'wallet-outline',
      outstanding: 'hourglass-outline',
      gst: 'calculator-outline',
      customers: 'people-outline',
    },
  },
  {
    title: 'Enquiries',
    tone: 'blue',
    icons: {
      funnel: 'funnel-outline',
      sources: 'megaphone-outline',
      staff: 'person-outline',
      lost: 'close-circle-outline',
      routes: 'map-outline',
    },
  },
  {
    title: 'Work',
    tone: 'amber',
    icons: { quotations: 'document-text-outline', jobs: 'cube-outline', bilties: 'reader-outline' },
  },
];

export function Reports({ navigation }) {
  const { isOwner } = useSession();
  const shelves = SHELVES.map((shelf) => ({
    ...shelf,
    types: Object.keys(shelf.icons).filter((type) => isOwner || !REPORTS[type].ownerOnly),
  })).filter(({ types }) => types.length > 0);

  return (
    <Screen title="Reports">
      {shelves.map(({ title, tone, icons, types }) => (
        <Section key={title} title={title}>
          <Card rows>
            {types.map((type) => (
              <Row
                key={type}
                icon={icons[type]}
                tone={tone}
                title={REPORTS[type].title}
                subtitle={REPORTS[type].purpose}
                onPress={() => navigation.navigate('Report', { type })}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
