import { codeRequest, codeVerify } from '@bilty/domain/schemas/account.js';
import { useEffect, useState } from 'react';
import { Button, Form, FormFailure, Inline, Text, TextField, toast } from '../../components';
import { ENDPOINTS } from '../../constants/endpoints';
import { useSession } from '../../context/SessionContext';
import { useAction, useSchemaForm } from '../../hooks';
import { send } from '../../services/online';
import styles from '../../styles/SignInStyles';
import { GradientButton } from './GradientButton';
import { formatIdentity, identityEntry } from './identity';

const RESEND_SECONDS = 30;

const requestCode = (identity) => send('POST', ENDPOINTS.requestCode, { identity });

export function IdentityStep({ channels, initial, onSent }) {
  const { field, schema } = identityEntry(channels);
  const form = useSchemaForm({
    schema: codeRequest.extend({ identity: schema }),
    defaults: { identity: initial },
  });
  const sendCode = form.submit(async ({ identity }) => {
    await requestCode(identity);
    onSent(identity);
  });
  return (
    <Form form={form}>
      <TextField name="identity" {...field} enterKeyHint="send" onSubmitEditing={sendCode} />
      <FormFailure form={form} />
      <GradientButton title="Send code" busy={form.busy} onPress={sendCode} />
    </Form>
  );
}

function ResendButton({ identity }) {
  const [wait, setWait] = useState(RESEND_SECONDS);
  const waiting = wait > 0;

  // Timers stop while the user is away reading the message, so the clock decides and not the ticks.
  useEffect(() => {
    if (!waiting) return undefined;
    const until = Date.now() + RESEND_SECONDS * 1000;
    const timer = setInterval(() => setWait(Math.ceil((until - Date.now()) / 1000)), 500);
    return () => clearInterval(timer);
  }, [waiting]);

  const [resend, busy] = useAction(async () => {
    await requestCode(identity);
    setWait(RESEND_SECONDS);
    toast.success('A new code is on its way');
  });

  if (waiting) return <Text variant="caption">Resend code in {wait} s</Text>;
  return <Button variant="link" title="Resend code" busy={busy} onPress={resend} />;
}

export function CodeStep({ identity, onBack }) {
  const { adoptTokens } = useSession();
  const form = useSchemaForm({ schema: codeVerify, defaults: { identity, code: '' } });
  const signIn = form.submit(async (values) => adoptTokens(await send('POST', ENDPOINTS.verifyCode, values)));
  return (
    <Form form={form}>
      <Text center>
        We sent a code to <Text variant="strong">{formatIdentity(identity)}</Text>
      </Text>
      <TextField
        name="code"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={6}
        autoFocus
        onSubmitEditing={signIn}
        style={styles.code}
      />
      <FormFailure form={form} />
      <GradientButton title="Sign in" busy={form.busy} onPress={signIn} />
      <Inline spread wrap>
        <Button variant="link" icon="arrow-back" title="Back" onPress={onBack} />
        <ResendButton identity={identity} />
      </Inline>
    </Form>
  );
}
