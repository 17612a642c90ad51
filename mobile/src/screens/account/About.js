import Constants from 'expo-constants';
import { Card, Facts, Screen, Stack, Text } from '../../components';
import { useSession } from '../../context/SessionContext';
import styles from '../../styles/SignInStyles';
import { Mark } from './Mark';
import { POSITIONING } from './positioning';

export function About() {
  const { serverUrl } = useSession();
  return (
    <Screen title="About and privacy">
      <Card>
        <Stack style={styles.about}>
          <Mark />
          <Text variant="title">Bilty</Text>
        </Stack>
        <Text>From the first enquiry to the money receipt, for packers, movers and transporters.</Text>
        <Text>{POSITIONING}</Text>
      </Card>
      <Card title="What is collected">
        <Text>Your name and the mobile number or e-mail that you sign in with.</Text>
        <Text>
          What your business enters: customers’ names, phones and addresses, documents, photos and signatures.
        </Text>
        <Text>Your location, only when you choose to stamp a car condition report with it.</Text>
      </Card>
      <Card title="Where it is kept">
        <Text>
          On your business’s server, with a copy of current work on this phone. The app has no advertising and
          no tracking.
        </Text>
        <Facts
          items={[
            ['Server', serverUrl],
            ['App version', Constants.expoConfig?.version],
          ]}
        />
      </Card>
      <Card title="How to have it deleted">
        <Text>
          Open More, then Delete my data. Staff can remove their own profile, and the owner can remove the
          whole business.
        </Text>
        <Text>A customer can ask the business, whose owner can delete any customer with no jobs.</Text>
      </Card>
    </Screen>
  );
}
