import { useState } from 'react';
import { View } from 'react-native';
import { Button, Columns, Sheet, Text } from '../../components';
import { SignaturePad } from '../../device/SignaturePad';
import { useAction } from '../../hooks';
import styles from '../../styles/SignatureSheetStyles';

/** `onSign` gets the signature as `{uri, type}`. */
export function SignatureSheet({ signer, onSign, onClose }) {
  const [uri, setUri] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const [sign, busy] = useAction(() => onSign({ uri, type: 'image/png' }), {
    failed: 'The signature was not saved',
  });

  function clear() {
    setUri(null);
    setAttempt(attempt + 1);
  }

  return (
    <Sheet
      title="Sign in the box"
      subtitle={signer}
      onClose={onClose}
      // Outside the sheet's scrolling part, where a stroke would move the page.
      top={
        <View style={styles.pad}>
          <SignaturePad key={attempt} onSigned={setUri} />
        </View>
      }
      footer={
        <Columns>
          <Button variant="secondary" title="Clear" disabled={!uri} onPress={clear} />
          <Button title="Sign and lock" disabled={!uri} busy={busy} onPress={sign} />
        </Columns>
      }
    >
      <Text variant="caption">
        Signing agrees to the car’s condition as recorded. The report cannot be changed afterwards.
      </Text>
    </Sheet>
  );
}
