import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Inline, Notice, Text } from '../../components';
import { ENDPOINTS } from '../../constants/endpoints';
import { useSession } from '../../context/SessionContext';
import { send } from '../../services/online';
import styles from '../../styles/SignInStyles';
import { Mark } from './Mark';
import { POSITIONING } from './positioning';
import { ServerSheet } from './ServerSheet';
import { CodeStep, IdentityStep } from './SignInSteps';

// Keeps the button under the field above the keyboard.
const KEYBOARD_CLEARANCE = 120;

/** How this server can send a code. Until it says, both ways are offered, and sending shows any failure. */
function useChannels(serverUrl) {
  const [known, setKnown] = useState({});
  useEffect(() => {
    const keep = (channels) => setKnown((before) => ({ ...before, [serverUrl]: channels }));
    if (serverUrl) send('GET', ENDPOINTS.channels).then(keep, () => keep(undefined));
  }, [serverUrl]);
  return known[serverUrl];
}

export function SignIn({ navigation }) {
  const { serverUrl } = useSession();
  const focused = useIsFocused();
  const channels = useChannels(serverUrl);
  const [{ identity, sent }, setStep] = useState({ identity: '', sent: false });
  const [changingServer, setChangingServer] = useState(false);
  const changeServer = () => setChangingServer(true);

  return (
    <SafeAreaView style={styles.screen}>
      {focused && <StatusBar style="dark" />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scroller}
      >
        <View style={styles.page}>
          <View style={styles.brand}>
            <Mark />
            <Text role="heading" aria-level={1} style={styles.name}>
              Bilty
            </Text>
            <Text variant="caption" center>
              {POSITIONING}
            </Text>
          </View>
          {!serverUrl && (
            <Notice action={{ title: 'Set', onPress: changeServer }}>
              First set the address of your server.
            </Notice>
          )}
          {sent ? (
            <CodeStep identity={identity} onBack={() => setStep({ identity, sent: false })} />
          ) : (
            <IdentityStep
              channels={channels}
              initial={identity}
              onSent={(to) => setStep({ identity: to, sent: true })}
            />
          )}
        </View>
        {!sent && (
          <Inline gap="xl" wrap style={styles.links}>
            <Button variant="link" title="About and privacy" onPress={() => navigation.navigate('About')} />
            <Button variant="link" title="Change server" onPress={changeServer} />
          </Inline>
        )}
      </KeyboardAwareScrollView>
      {changingServer && <ServerSheet onClose={() => setChangingServer(false)} />}
    </SafeAreaView>
  );
}
