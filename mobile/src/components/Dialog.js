import { withReason } from '@bilty/domain/schemas/billing.js';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { ScrollView, View } from 'react-native';
import { navigationRef } from '../navigation/navigationRef';
import styles from '../styles/DialogStyles';
import { Button } from './Button';
import { FieldFrame } from './fields/FieldFrame';
import { Input } from './fields/Input';
import { Columns } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

let waiting = [];
let asked = 0;
const listeners = new Set();

function setWaiting(questions) {
  waiting = questions;
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const ask = (question) =>
  new Promise((resolve) => setWaiting([...waiting, { ...question, key: ++asked, resolve }]));

/** Resolves to whether the user agreed. */
export const confirm = async (question) => Boolean(await ask({ cancel: 'Cancel', ...question }));

/** Resolves to the reason, or null when the user backed out. */
export const askReason = (question) => ask({ cancel: 'Cancel', label: 'Reason', ...question });

export const tell = (notice) => ask(notice);

/** A browser's Back button works under a dialog, and a question must not outlast the screen that asked it. */
function useLeaving(onLeave) {
  const left = useEffectEvent(onLeave);
  useEffect(() => {
    const screen = () => navigationRef.current?.getCurrentRoute()?.key;
    const asking = screen();
    return navigationRef.addListener('state', () => screen() !== asking && left());
  }, []);
}

function Dialog({ title, message, label, action = 'OK', cancel, danger, onAnswer }) {
  const [reason, setReason] = useState('');
  const [error, setError] = useState(null);
  useLeaving(() => cancel && onAnswer(null));

  function agree() {
    if (!label) return onAnswer(true);
    const parsed = withReason.safeParse({ reason });
    return parsed.success ? onAnswer(parsed.data.reason) : setError(parsed.error.issues[0].message);
  }

  return (
    <Overlay label={title} onClose={() => onAnswer(null)} style={styles.stage}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text>{message}</Text> : null}
          {label ? (
            <FieldFrame label={label} error={error}>
              <Input
                label={label}
                value={reason}
                onChangeText={setReason}
                invalid={Boolean(error)}
                autoFocus
                onSubmitEditing={agree}
              />
            </FieldFrame>
          ) : null}
          <Columns>
            {cancel ? <Button variant="secondary" title={cancel} onPress={() => onAnswer(null)} /> : null}
            <Button variant={danger ? 'danger' : 'primary'} title={action} onPress={agree} />
          </Columns>
        </ScrollView>
      </View>
    </Overlay>
  );
}

export function DialogHost() {
  const [first] = useSyncExternalStore(subscribe, () => waiting);
  if (!first) return null;
  const { key, resolve, ...question } = first;
  return (
    <Dialog
      key={key}
      {...question}
      onAnswer={(answer) => {
        setWaiting(waiting.filter((other) => other !== first));
        resolve(answer);
      }}
    />
  );
}
